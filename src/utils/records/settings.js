// The settings and their defaults.
import { THEME_LABELS, VIEW_LABELS } from '../../constants/labels.js';

export const DEFAULT_SETTINGS = {
  theme: 'system',
  defaultView: 'card',
  adFree: false,
  purchaseToken: null,
  analyticsEnabled: true,
  supportVideosWatched: 0,
  installId: null,
};

export const isSettings = (value) =>
  Object.keys(THEME_LABELS).includes(value?.theme) &&
  Object.keys(VIEW_LABELS).includes(value.defaultView) &&
  Number.isInteger(value.supportVideosWatched);
