// Lets analytics run only while the settings are known and allow it.
import { randomUUID } from 'expo-crypto';
import noop from 'lodash/noop';
import { useEffect } from 'react';
import { useCollection, useStore } from '../contexts/DataContext';
import { analytics } from '../services/adapters';

export function useAnalyticsConsent() {
  const store = useStore();
  const { status, data } = useCollection('settings');
  const isAllowed = status === 'ready' && data.analyticsEnabled;
  const { installId } = data;

  useEffect(() => {
    analytics.identify(isAllowed ? installId : null);
    // If the id cannot be stored, nothing is tracked until a launch when it can.
    if (isAllowed && !installId)
      store.changeSettings((current) => ({ installId: current.installId ?? randomUUID() })).catch(noop);
  }, [store, isAllowed, installId]);
}
