// Analytics carries nothing of the user's.
import { createMemoryAnalytics } from '../../src/services/analytics/memoryAnalytics';
import { createTracker } from '../../src/services/analytics/tracker';
import { OCEAN } from '../support/records';

function identified(sink = createMemoryAnalytics()) {
  const tracker = createTracker(sink);
  tracker.identify('install');
  return { tracker, log: sink.log };
}

test('no color or name gets through', async () => {
  const { tracker, log } = identified();
  for (const event of ['#0F6CBD', 'Ocean', 'palette_saved Ocean', OCEAN]) await tracker.track(event);
  await tracker.track('palette_saved', OCEAN);
  expect(log).toEqual([{ installId: 'install', eventName: 'palette_saved' }]);
});

test('the log is bounded, and stops at opt-out', async () => {
  const { tracker, log } = identified();
  for (let count = 0; count < 500; count++) await tracker.track('palette_saved');
  tracker.identify(null);
  await tracker.track('kit_saved');
  expect(log.map(({ eventName }) => eventName)).toEqual(Array(200).fill('palette_saved'));
});

test('a failure is dropped', async () => {
  const { tracker } = identified({ send: () => Promise.reject(new Error('down')) });
  await expect(tracker.track('palette_saved')).resolves.toBeUndefined();
});
