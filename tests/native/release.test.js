// A release build on a phone has no stand-ins, so it takes no pretend money.
import { screen } from '@testing-library/react-native';
import { launch, sees, tap } from './support/app';

jest.mock('../../src/services/adapters', () => {
  global.__DEV__ = false;
  const adapters = jest.requireActual('../../src/services/adapters');
  global.__DEV__ = true;
  return adapters;
});

test('purchases and videos are unavailable, and there is no banner', async () => {
  await launch();
  await tap('Settings');
  await sees(/Purchases are unavailable/);
  await sees(/Videos are unavailable/);
  expect(screen.queryByText('Remove ads')).toBeNull();
  await tap('Library', 'Create');
  await sees('Harmony');
  expect(screen.queryByTestId('banner')).toBeNull();
});
