// Storage and loading in a real browser, where they fail.
import { OCEAN, settingsOf, storedText } from '../support/records.js';
import { driverFor, expect, test } from './support/app.js';

test('a double tap makes one palette, one copy and one tip', async ({ app }) => {
  await app.startHarmony('#0F6CBD', 'Triadic');
  await app.control('Save').dblclick({ delay: 30 });
  await app.page.reload();
  await app.sees('1 / 1000');
  await app.tap('Blue triadic');
  await app.control('Duplicate').dblclick({ delay: 30 });
  await app.sees('Blue triadic copy');
  await app.back();
  await app.sees('2 / 1000');
  await app.tap('Settings');
  await app.control('Small tip').dblclick({ delay: 30 });
  await app.sees('Thank you for the tip!');
  expect(await app.stored('tips')).toHaveLength(1);
});

test('two tabs keep each other’s saves', async ({ app, context }) => {
  const tabs = [app, driverFor(await context.newPage())];
  for (const tab of tabs) await tab.launch();
  for (const total of [2, 4, 6]) {
    for (const tab of tabs) await tab.tap('Create', 'Pastel');
    await Promise.all(tabs.map((tab) => tab.save()));
    for (const tab of tabs) await tab.back();
    for (const tab of tabs) await tab.sees(`${total} / 1000`);
  }
});

test('full storage keeps the draft, and says so', async ({ app }) => {
  await app.startHarmony('#FF0000', 'Complementary');
  await app.page.evaluate(() => {
    for (let size = 2 ** 22; size >= 1; size /= 2) {
      try {
        localStorage.setItem('filler', (localStorage.getItem('filler') ?? '') + 'x'.repeat(size));
      } catch {
        // That piece did not fit, so a smaller one is tried.
      }
    }
  });
  await app.tap('Save');
  await app.sees(/Could not save/);
  await app.expectSwatches(['#FF0000', '#00FFFF']);
  await app.page.evaluate(() => localStorage.removeItem('filler'));
  await app.save();
  expect(await app.stored('palettes')).toHaveLength(1);
});

test('damaged data is reported, left alone, and opens on a retry once it is whole', async ({ app }) => {
  const damaged = storedText([OCEAN]).slice(0, -5);
  await app.launch({ palettes: damaged });
  await app.sees(/damaged/);
  await expect(app.text('No palettes yet')).toHaveCount(0);
  expect(await app.page.evaluate(() => localStorage.getItem('palettes'))).toBe(damaged);
  await app.page.evaluate((text) => localStorage.setItem('palettes', text), storedText([OCEAN]));
  await app.tap('Try again');
  await app.sees('Ocean');
});

for (const [part, pattern] of [
  ['Skia', '**/canvaskit.wasm'],
  ['the icon font', '**/MaterialCommunityIcons*.ttf'],
]) {
  test(`if ${part} does not load, a message shows on the saved theme’s ground`, async ({ page }) => {
    // Skia's loader also throws on its own, so this test does without the check for page errors.
    const app = driverFor(page);
    await app.launch({ settings: settingsOf({ theme: 'midnight' }) });
    await page.route(pattern, (route) => route.abort());
    await page.reload();
    await expect(page.getByText('Could not start')).toBeVisible({ timeout: 30_000 });
    expect(await app.pixelsAt([{ x: 5, y: 5 }])).toEqual(['#0B1426']);
    await page.unroute(pattern);
    await app.tap('Try again');
    await app.sees('No palettes yet');
  });
}
