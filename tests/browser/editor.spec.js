// The editor's fields, swatches and saving.
import { harmonyOf } from '../../src/utils/color/index.js';
import { expect, test } from './support/app.js';

test('a hex is never rewritten while it is typed, and an invalid one holds Save back', async ({ app }) => {
  await app.startHarmony('', 'Complementary');
  await app.label('Base color').pressSequentially('0f6cbd');
  await expect(app.label('Base color')).toHaveValue('0f6cbd');
  await app.expectSwatches(['#0F6CBD', '#BD600F']);
  await app.label('Base color').pressSequentially('ff');
  await app.label('Name').focus();
  await app.sees(/No alpha/);
  await expect(app.label('Save')).toBeDisabled();
  await app.fill('Base color', ' #0f6cbd ');
  await app.label('Name').focus();
  await expect(app.label('Base color')).toHaveValue('#0F6CBD');
  await expect(app.label('Save')).toBeEnabled();
  await app.fill('Name', ' ');
  await expect(app.label('Save')).toBeDisabled();
});

for (const source of ['Harmony', 'Manual']) {
  test(`${source}: hue 210 is still 210 after saturation goes to 0 and back`, async ({ app }) => {
    await app.launch();
    await app.tap('Create', source);
    await app.fill('Hue value', '210');
    await app.label('Saturation').hover();
    const middle = await app.centerOf(app.label('Saturation'));
    await app.drag(middle, { x: 1, y: middle.y });
    await expect.poll(async () => (await app.swatches())[0]).toBe('#FFFFFF');
    const moved = await app.centerOf(app.label('Saturation'));
    await app.drag(moved, { x: 389, y: moved.y });
    await expect(app.label('Hue value')).toHaveValue('210');
    await expect.poll(async () => (await app.swatches())[0]).toBe('#0080FF');
  });
}

test('twelve swatches stay readable and touchable at 320 points, and reorder across rows', async ({ app }) => {
  await app.page.setViewportSize({ width: 320, height: 844 });
  await app.startHarmony('#0F6CBD', 'Square');
  await app.tap(...Array(8).fill('Add color'));
  await expect(app.label('Add color')).toBeDisabled();
  const hexes = harmonyOf('#0F6CBD', 'square', { count: 12 });
  await app.expectSwatches(hexes);
  const targets = app.byId('swatch').locator('[role=slider], [role=switch], [role=button]');
  const sides = await targets.evaluateAll((all) => all.flatMap((target) => [target.offsetWidth, target.offsetHeight]));
  expect(sides).toHaveLength(72);
  expect(Math.min(...sides)).toBeGreaterThanOrEqual(44);
  expect(
    await app.text(/^#\w{6}$/).evaluateAll((all) => all.filter((text) => text.scrollWidth > text.clientWidth).length),
  ).toBe(0);

  await app.label('Reorder color 6').hover();
  await app.drag(await app.centerOf(app.label('Reorder color 1')), await app.centerOf(app.label('Reorder color 6')));
  await app.expectSwatches([...hexes.slice(1, 6), hexes[0], ...hexes.slice(6)]);
  await app.tap('Undo');
  await app.expectSwatches(hexes);
});

test('Edit reopens a harmony as it was left', async ({ app }) => {
  await app.startHarmony('#0F6CBD', 'Analogous');
  await app.tap('Perceptual', 'Add neutrals', 'Lock color 2');
  await app.fill('Spread value', '45');
  await app.tap('edit-color-3');
  await app.fill('Hex', '123');
  await app.fill('Color name', 'Deep sea');
  await app.tap('Move later', 'Done');
  const hexes = await app.swatches();
  expect(hexes[3]).toBe('#112233');
  await app.save();
  const [saved] = await app.stored('palettes');

  await app.page.reload();
  await app.tap(saved.name, 'Edit');
  await app.expectSwatches(hexes);
  for (const name of ['Analogous', 'Perceptual']) await expect(app.page.getByRole('radio', { name })).toBeChecked();
  await expect(app.label('Lock color 2')).toBeChecked();
  await expect(app.label('Spread value')).toHaveValue('45');
  await app.save();
  expect(await app.stored('palettes')).toEqual([{ ...saved, updatedAt: expect.any(String) }]);
  await app.tap('Export');
  await expect(app.byId('code')).toContainText('--blue-analogous-deep-sea: #112233;');
});

test('any swatch can be the base, in the editor and from a saved palette', async ({ app }) => {
  await app.startHarmony('#FF0000', 'Triadic');
  await app.tap('edit-color-3', 'Make base');
  await app.expectSwatches(['#0000FF', '#FF0000', '#00FF00']);
  await app.save();
  await app.tap('Start a harmony from #00FF00');
  await app.expectSwatches(['#00FF00', '#FF00FF']);
});

test('a gray base is explained, with two ways on', async ({ app }) => {
  await app.startHarmony('#191919', 'Complementary');
  await app.sees(/#191919 has too little/);
  await app.tap('Add saturation');
  await expect.poll(async () => new Set(await app.swatches()).size).toBe(2);
  await app.tap('Undo', 'Build a monochromatic scale');
  await app.sees('5 steps');
  await app.save();
  expect(await app.stored('palettes')).toMatchObject([{ source: 'mono', baseHex: '#191919' }]);
});

test('going back from unsaved changes asks first', async ({ app }) => {
  await app.startHarmony('#0F6CBD', 'Triadic');
  await app.back();
  await app.tap('Keep editing');
  await app.expectSwatches(harmonyOf('#0F6CBD', 'triadic'));
  await app.back();
  await app.tap('Discard');
  await app.sees('New palette');
});

test('a client color becomes six colors in a page that Tailwind styles', async ({ app, context }) => {
  await app.startHarmony('#0F6CBD', 'Tetradic');
  await app.tap('Add color', 'Add color');
  await expect(app.byId('readability')).toContainText('AAA');
  const hexes = await app.swatches();
  await app.fill('Name', 'Client');
  await app.save();
  await app.tap('Export', 'Tailwind', 'Version 4 (@theme)', 'Copy');
  await app.sees('Copied client.css');
  const [download] = await Promise.all([app.page.waitForEvent('download'), app.tap('Share')]);
  const theme = Buffer.concat(await (await download.createReadStream()).toArray()).toString();
  expect([download.suggestedFilename(), theme]).toEqual(['client.css', await app.clipboard()]);

  const { compile } = await import('tailwindcss');
  const classes = hexes.map((_, index) => `bg-client-${index + 1}`);
  const site = await context.newPage();
  const css = (await compile(`${theme} @tailwind utilities;`)).build(classes);
  await site.setContent(`<style>${css}</style>${classes.map((name) => `<p class="${name}"></p>`).join('')}`);
  const painted = await site
    .locator('p')
    .evaluateAll((all) => all.map((element) => getComputedStyle(element).backgroundColor));
  expect(painted).toEqual(hexes.map((hex) => `rgb(${[...Buffer.from(hex.slice(1), 'hex')].join(', ')})`));
});
