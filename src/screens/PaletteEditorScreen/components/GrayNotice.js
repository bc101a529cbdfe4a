// Explains why a gray base gives look-alike swatches, and offers two ways on.
import { memo } from 'react';
import { ActionButton } from '../../../components/ActionButton';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Section';
import { isNearGray } from '../../../utils/color';
import { toScale } from '../../../utils/draft/convert';
import { addSaturation } from '../../../utils/draft/handles';

export const GrayNotice = memo(function GrayNotice({ draft, actions }) {
  const baseHex = draft.base.hex;
  if (!isNearGray(baseHex)) return null;
  return (
    <Card padded>
      <AppText>A harmony turns the hue, and {baseHex} has too little of one to turn.</AppText>
      <ActionButton label="Add saturation" onPress={() => actions.edit(addSaturation)} />
      <ActionButton label="Build a monochromatic scale" onPress={() => actions.edit(toScale)} />
    </Card>
  );
});
