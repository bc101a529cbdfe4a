// The product's acceptance checks. Number 5 is in tests/native, since a browser cannot deny photo access.
import { OCEAN, kitOf, manyPalettes, paletteOf } from '../support/records.js';
import { expect, test } from './support/app.js';
import { tour } from './support/tour.js';

test('Acceptance 1: fresh install', async ({ app }) => {
  await app.launch();
  await app.sees('No palettes yet');
  await app.sees('0 / 1000');
});

test('Acceptance 2: triadic generation', async ({ app }) => {
  await app.startHarmony('#FF0000', 'Triadic');
  await app.expectSwatches(['#FF0000', '#00FF00', '#0000FF']);
  await app.save();
  await app.page.reload();
  await app.sees('Red triadic');
  await app.sees('#00FF00');
});

test('Acceptance 3: lock and regenerate', async ({ app }) => {
  await app.launch();
  await app.tap('Create', 'Random', 'Lock color 2');
  const before = await app.swatches();
  await app.tap('Regenerate');
  await expect
    .poll(async () => (await app.swatches()).map((hex, index) => hex === before[index]))
    .toEqual([false, true, false, false, false]);
});

test('Acceptance 4: contrast check', async ({ app }) => {
  await app.launch({ palettes: [paletteOf('Gray', ['#767676', '#123456'])] });
  await app.tap('Gray', 'Accessibility', 'Foreground #FFFFFF', 'Background #767676');
  await app.sees('4.54:1');
  await expect(app.byId('AA normal')).toContainText('Pass');
  await expect(app.byId('AAA normal')).toContainText('Fail');
});

test('Acceptance 6: copy hex', async ({ app }) => {
  await app.launch({ palettes: [OCEAN] });
  await app.tap('#BD600F');
  await app.sees('Copied #BD600F');
  await app.tap('Ocean', '#0F6CBD');
  await app.sees('Copied #0F6CBD');
  expect(await app.clipboard()).toBe('#0F6CBD');
});

test('Acceptance 7: CSS export', async ({ app }) => {
  await app.launch({ palettes: [OCEAN] });
  await app.tap('Ocean', 'Export', 'CSS');
  await expect(app.byId('code')).toHaveText(':root { --ocean-1: #0F6CBD; --ocean-2: #BD600F; }');
});

test('Acceptance 8: palette limit', async ({ app }) => {
  await app.launch({ palettes: manyPalettes(1000) });
  await app.tap('Create', 'Harmony', 'Save');
  await app.sees('Limit reached: delete items to add more.');
  await app.page.reload();
  await app.sees('1000 / 1000');
});

test('Acceptance 9: remove ads', async ({ app }) => {
  async function expectBanners(count) {
    await app.tap('Library', 'Create');
    await app.sees('Manual');
    await expect(app.byId('banner')).toHaveCount(count);
    await app.back();
  }
  await app.launch();
  await expectBanners(1);
  await app.tap('Settings', 'Remove ads');
  await app.sees('Ads are removed');
  await expectBanners(0);
  await app.page.reload();
  await expectBanners(0);
  await app.page.evaluate(() => localStorage.removeItem('settings'));
  await app.page.reload();
  await expectBanners(1);
  await app.tap('Settings', 'Restore');
  await app.sees('Purchase restored');
  await expectBanners(0);
});

test('Acceptance 10: offline purchase', async ({ app, context }) => {
  await app.launch();
  await context.setOffline(true);
  await app.tap('Settings', 'Remove ads');
  await app.sees('Needs a connection');
  await app.tap('Library', 'Create', 'Harmony');
  await app.save();
  expect(await app.stored('palettes')).toHaveLength(1);
  expect((await app.stored('settings')).adFree).toBe(false);
});

test('Acceptance 11: delete a linked palette', async ({ app }) => {
  const kit = kitOf('Harbor', { paletteId: OCEAN.id });
  await app.launch({ palettes: [OCEAN], kits: [kit] });
  await app.tap('Ocean', 'Delete');
  await app.sees(/linked to 1 brand kit:\s+• Harbor/);
  await app.tap('Delete');
  await app.sees('No palettes yet');
  expect(await app.stored('kits')).toEqual([{ ...kit, paletteId: null }]);
  await app.tap('Brand Studio', 'Harbor');
  const { x, y, height } = await app.label('Business card mockup').boundingBox();
  const points = [20, height - 10].map((down) => ({ x: x + 200, y: y + down }));
  expect(await app.pixelsAt(points)).toEqual([kit.roles.background, kit.roles.primary]);
});

test('Acceptance 12: theme', async ({ app }) => {
  const points = [8, 300, 600, 840].map((y) => ({ x: 2, y }));
  const black = points.map(() => '#000000');
  await app.launch();
  await app.tap('Settings', 'OLED Black');
  await expect.poll(() => app.pixelsAt(points)).toEqual(black);
  await tour(app, (await app.stored('settings')).theme, (name) =>
    expect.poll(() => app.pixelsAt(points), name).toEqual(black),
  );
});
