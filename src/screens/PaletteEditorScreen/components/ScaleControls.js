// A monochromatic scale's mode, step count and colors.
import { Section } from '../../../components/Section';
import { Segmented } from '../../../components/Segmented';
import { Stepper } from '../../../components/Stepper';
import { SCALE_STEPS } from '../../../constants/limits';
import { configure, setBaseHex } from '../../../utils/draft/edits';
import { setSteps } from '../../../utils/draft/scaleRecipe';
import { MODE_LABELS } from '../constants';
import { ColorEntry } from './ColorEntry';

const setEndHex = (draft, endHex) => configure(draft, { endHex });

export function ScaleControls({ draft, actions }) {
  return (
    <>
      <Segmented
        label="Mode"
        options={MODE_LABELS}
        value={draft.mode}
        onChange={(mode) => actions.edit(configure, { mode })}
      />
      <Stepper
        noun="steps"
        value={draft.steps}
        range={SCALE_STEPS}
        onChange={(steps) => actions.edit(setSteps, steps)}
      />
      <ColorEntry label="Base color" hex={draft.base.hex} change={setBaseHex} actions={actions} />
      {draft.mode === 'gradient' && (
        <Section title="Gradient to">
          <ColorEntry label="End color" prefix="End" hex={draft.endHex} change={setEndHex} actions={actions} />
        </Section>
      )}
    </>
  );
}
