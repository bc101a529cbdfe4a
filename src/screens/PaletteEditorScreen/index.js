// The Palette Editor: the source's own controls, the swatches, then the name and tags.
import { useLayoutEffect } from 'react';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { Page } from '../../components/Page';
import { SOURCE_LABELS } from '../../constants/labels';
import { SPACE } from '../../constants/metrics';
import { nameOf } from '../../utils/draft/convert';
import { canRegenerate } from '../../utils/draft/edits';
import { Footer } from './components/Footer';
import { GrayNotice } from './components/GrayNotice';
import { HarmonyStage } from './components/HarmonyStage';
import { HarmonyTuning } from './components/HarmonyTuning';
import { NameAndTags } from './components/NameAndTags';
import { ScaleControls } from './components/ScaleControls';
import { Swatches } from './components/Swatches';
import { UndoButtons } from './components/UndoButtons';
import { usePaletteEditor } from './usePaletteEditor';
import { useStableHandlers } from './useStableHandlers';

export function PaletteEditorScreen({ navigation, route }) {
  const editor = usePaletteEditor(route.params);
  const { draft, actions, canUndo, canRedo, problem } = editor;
  const { source } = draft;

  useLayoutEffect(() => {
    navigation.setOptions({
      title: SOURCE_LABELS[source],
      headerRight: () => <UndoButtons canUndo={canUndo} canRedo={canRedo} actions={actions} />,
    });
  }, [navigation, source, canUndo, canRedo, actions]);

  const { save } = useStableHandlers({ save: editor.save });
  const footer = (
    <Footer
      canRegenerate={canRegenerate(draft)}
      canSave={!problem}
      isSaving={editor.isSaving}
      onSave={save}
      actions={actions}
    />
  );

  return (
    <Page actions={footer} problem={problem ?? editor.failure} gap={SPACE.md}>
      {source === 'harmony' && <HarmonyStage draft={draft} actions={actions} />}
      <Swatches draft={draft} actions={actions} />
      {source === 'harmony' && <GrayNotice draft={editor.restingDraft} actions={actions} />}
      {source === 'mono' && <ScaleControls draft={draft} actions={actions} />}
      {source === 'harmony' && <HarmonyTuning draft={draft} actions={actions} />}
      <NameAndTags name={nameOf(draft)} tags={draft.tags} actions={actions} />
      <ConfirmDialog {...editor.discardDialog} />
    </Page>
  );
}
