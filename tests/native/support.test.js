// Each outcome of each stand-in, and a release build without them.
import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { screen } from '@testing-library/react-native';
import * as adapters from '../../src/services/adapters';
import { settingsOf } from '../support/records';
import { launch, sees, stored, tap } from './support/app';

afterEach(() => jest.restoreAllMocks());

async function openSettings(outcomes = {}, settings = {}) {
  await AsyncStorage.multiSet(Object.entries(outcomes).map(([name, outcome]) => [`standIn.${name}`, outcome]));
  await launch({ settings: settingsOf(settings) });
  await tap('Settings');
}

test.each([
  ['success', 'Ads removed. Thank you!', true],
  ['cancelled', 'Payment not completed', false],
  ['failed', 'Payment not completed', false],
  ['offline', 'Needs a connection', false],
])('Remove ads that ends in %s says “%s”', async (billing, message, adFree) => {
  await openSettings({ billing });
  await sees(/no money is charged/);
  await tap('Remove ads');
  await sees(message);
  expect(await stored('settings')).toMatchObject({ adFree, purchaseToken: adFree ? expect.any(String) : null });
});

test.each([
  [{ owned: 'token' }, false, 'Purchase restored', true],
  [{}, false, 'No purchases to restore', false],
  [{ billing: 'failed' }, true, 'Could not restore. Nothing was changed.', true],
  [{ billing: 'offline' }, true, 'Needs a connection', true],
])('Restore with %j', async (outcomes, before, message, after) => {
  await openSettings(outcomes, { adFree: before });
  await tap('Restore');
  await sees(message);
  expect((await stored('settings')).adFree).toBe(after);
});

test.each([
  [
    'success',
    'Thank you for the tip!',
    [{ id: expect.any(String), tier: 'medium', amountMinor: 299, currency: 'USD', date: expect.any(String) }],
  ],
  ['cancelled', 'Payment not completed', undefined],
])('a tip that ends in %s unlocks nothing', async (billing, message, tips) => {
  await openSettings({ billing });
  await tap('Medium tip');
  await sees(message);
  expect(await stored('tips')).toEqual(tips);
  expect((await stored('settings')).adFree).toBe(false);
});

test.each([
  ['completed', 'Thank you for watching!', 1],
  ['dismissed', 'The video was closed early.', 0],
  ['unavailable', 'No video is available right now.', 0],
])('a video that is %s', async (rewarded, message, count) => {
  await openSettings({ rewarded });
  await tap('Watch a support video');
  await sees(message);
  expect((await stored('settings')).supportVideosWatched).toBe(count);
});

test('offline, a video needs a connection, and no reachability ping is made', async () => {
  NetInfo.fetch.mockResolvedValueOnce({ isConnected: false });
  await openSettings();
  await tap('Watch a support video');
  await sees('Needs a connection');
  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

test.each([
  ['loaded', 1],
  ['slow', 0],
  ['refused', 0],
])('a banner that is %s', async (outcome, count) => {
  await AsyncStorage.setItem('standIn.banner', outcome);
  await launch();
  expect(screen.queryAllByTestId('banner')).toHaveLength(0);
  await tap('Create');
  expect(screen.queryAllByTestId('banner')).toHaveLength(count);
});

test('opting out withdraws the install id from analytics', async () => {
  const identify = jest.spyOn(adapters.analytics, 'identify');
  await openSettings({}, { installId: 'install' });
  expect(identify).toHaveBeenLastCalledWith('install');
  await tap('Anonymous analytics');
  expect(identify).toHaveBeenLastCalledWith(null);
});

test('a setting that cannot be saved stays as it was', async () => {
  await openSettings({}, { theme: 'dark', installId: 'install' });
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('disk full'));
  await tap('Midnight');
  await sees(/Could not save/);
  expect(screen.getByRole('radio', { name: /Dark/ })).toBeChecked();
});
