// The one place where billing, ads and analytics are chosen. See docs/adapters.md.
import { standInAds } from './ads/standInAds';
import { createMemoryAnalytics } from './analytics/memoryAnalytics';
import { createTracker } from './analytics/tracker';
import { standInBilling } from './billing/standInBilling';
import { usesStandIns } from './standIn';

// Null means that the service is unavailable in this build.
export const billing = usesStandIns() ? standInBilling : null;
export const adSlot = usesStandIns() ? standInAds : null;
export const analytics = createTracker(createMemoryAnalytics());
