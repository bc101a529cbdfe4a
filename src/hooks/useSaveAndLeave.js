// What both editors share: Save leads on to another screen, and leaving unsaved changes asks first.
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { lightTap } from '../services/device/haptics';
import { guardPageExit } from '../services/device/leaveGuard';
import { useTask } from './useTask';

/** `next` is the route that follows a save. It opens straight above the tabs. */
export function useSaveAndLeave({ isDirty, write, next }) {
  const navigation = useNavigation();
  const [failure, setFailure] = useState(null);
  const [heldExit, setHeldExit] = useState(null);
  const isSaved = useRef(false);
  const { run, busy } = useTask(setFailure);

  usePreventRemove(isDirty, ({ data }) =>
    isSaved.current ? navigation.dispatch(data.action) : setHeldExit(data.action),
  );
  useEffect(() => (isDirty ? guardPageExit() : undefined), [isDirty]);

  const save = () =>
    run(async () => {
      if (isSaved.current) return;
      setFailure(null);
      await write();
      isSaved.current = true;
      lightTap();
      const [tabs, ...above] = navigation.getState().routes;
      const opener = above.find((route) => route.name === next.name && route.params.id === next.params.id);
      navigation.reset({ index: 1, routes: [tabs, opener ?? next] });
    });

  return {
    save,
    isSaving: busy !== null,
    failure,
    discardDialog: {
      visible: heldExit !== null,
      title: 'Discard changes?',
      message: 'Your changes have not been saved.',
      cancelLabel: 'Keep editing',
      confirmLabel: 'Discard',
      onCancel: () => setHeldExit(null),
      onConfirm() {
        setHeldExit(null);
        navigation.dispatch(heldExit);
      },
    },
  };
}
