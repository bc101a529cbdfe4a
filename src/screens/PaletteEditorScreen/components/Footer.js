// Regenerate and Save, which are always in reach.
import { ActionButton } from '../../../components/ActionButton';
import { regenerate } from '../../../utils/draft/edits';

export function Footer({ canRegenerate, canSave, isSaving, onSave, actions }) {
  return (
    <>
      <ActionButton
        label="Regenerate"
        icon="shuffle-variant"
        grow
        disabled={!canRegenerate}
        onPress={() => actions.edit(regenerate, Math.random)}
      />
      <ActionButton label="Save" kind="primary" grow loading={isSaving} disabled={!canSave} onPress={onSave} />
    </>
  );
}
