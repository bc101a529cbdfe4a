// The view that a screen shows palettes in. It starts as the default view, and follows that setting.
import { useCallback, useState } from 'react';
import { useCollection } from '../contexts/DataContext';

export function useViewMode(initial) {
  const { defaultView } = useCollection('settings').data;
  const [choice, setChoice] = useState({ view: initial ?? defaultView, defaultView });
  if (choice.defaultView !== defaultView) setChoice({ view: defaultView, defaultView });
  return [choice.view, useCallback((view) => setChoice((last) => ({ ...last, view })), [])];
}
