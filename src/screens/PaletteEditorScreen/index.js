// The Palette Editor: the source's own controls, the swatches, then the name and tags.
import { createContext, memo, use, useLayoutEffect } from 'react';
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

// The draft reaches the controls by context, so that the page around them sits a drag out.
const EditorContext = createContext(null);

function Controls() {
  const { draft, restingDraft, isTurning, actions } = use(EditorContext);
  const isHarmony = draft.source === 'harmony';
  return (
    <>
      {isHarmony && <HarmonyStage draft={draft} actions={actions} />}
      <Swatches draft={draft} actions={actions} />
      {isHarmony && <GrayNotice draft={restingDraft} actions={actions} />}
      {/* These lie below a phone's fold while the wheel is in use, and catch up when it is let go. */}
      {isHarmony && <HarmonyTuning draft={isTurning ? restingDraft : draft} actions={actions} />}
      {draft.source === 'mono' && <ScaleControls draft={draft} actions={actions} />}
      <NameAndTags name={nameOf(restingDraft)} tags={draft.tags} actions={actions} />
    </>
  );
}

const EditorPage = memo(function EditorPage({ problem, ...footer }) {
  return (
    <Page actions={<Footer {...footer} />} problem={problem} gap={SPACE.md}>
      <Controls />
    </Page>
  );
});

export function PaletteEditorScreen({ navigation, route }) {
  const editor = usePaletteEditor(route.params);
  const { draft, actions, canUndo, canRedo, problem } = editor;
  const { save } = useStableHandlers({ save: editor.save });
  const title = SOURCE_LABELS[draft.source];

  useLayoutEffect(() => {
    navigation.setOptions({
      title,
      headerRight: () => <UndoButtons canUndo={canUndo} canRedo={canRedo} actions={actions} />,
    });
  }, [navigation, title, canUndo, canRedo, actions]);

  return (
    <EditorContext value={editor}>
      <EditorPage
        problem={problem ?? editor.failure}
        canRegenerate={canRegenerate(draft)}
        canSave={!problem}
        isSaving={editor.isSaving}
        onSave={save}
        actions={actions}
      />
      <ConfirmDialog {...editor.discardDialog} />
    </EditorContext>
  );
}
