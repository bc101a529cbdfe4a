// From a file, through the picker, to a palette.
import { differenceCiede2000 } from 'culori';
import { FLAG, stripes } from '../support/images.js';
import { expect, test } from './support/app.js';

const FLAG_HEXES = FLAG.map(([hex]) => hex);

async function extract(app, bytes, ...file) {
  await app.launch();
  await app.tap('Create');
  await app.chooseFile('Photo', await bytes, ...file);
}

async function expectColorsNear(app, expected) {
  const found = (await app.label(/^Colors found/).getAttribute('aria-label')).match(/#\w{6}/g);
  expected.forEach((hex, index) => expect(differenceCiede2000()(hex, found[index]), `${found}`).toBeLessThan(1));
}

test('a JPEG becomes a saved palette with weights', async ({ app }) => {
  await extract(app, stripes(1600, 1200, FLAG).jpeg({ quality: 95 }).toBuffer(), 'photo.jpg', 'image/jpeg');
  await app.tap('Fewer colors', 'Fewer colors');
  await expect(app.label('Fewer colors')).toBeDisabled();
  await expectColorsNear(app, FLAG_HEXES);
  await app.tap('Use colors');
  await app.save();
  const [{ source, colors }] = await app.stored('palettes');
  expect(source).toBe('photo');
  expect(colors.map(({ weight }) => weight)).toEqual(FLAG.map(([, share]) => expect.closeTo(share, 1)));
});

const IMAGES = {
  rotated: [() => stripes(800, 400, FLAG).withMetadata({ orientation: 6 }).jpeg({ quality: 100 }), FLAG_HEXES, 0.5],
  grayscale: [
    () =>
      stripes(300, 300, [
        ['#333333', 0.7],
        ['#CCCCCC', 0.3],
      ])
        .removeAlpha()
        .toColorspace('b-w')
        .png(),
    ['#333333', '#CCCCCC'],
    1,
  ],
  'mostly transparent': [
    () =>
      stripes(640, 640, [
        ['#1A73E8', 0.2],
        ['#E94235', 0.1],
      ]).png(),
    FLAG_HEXES.slice(0, 2),
    1,
  ],
  'Display P3': [() => stripes(400, 400, FLAG).withIccProfile('p3').png(), FLAG_HEXES, 1],
  panoramic: [() => stripes(12_000, 16, FLAG).png(), FLAG_HEXES],
  '48-megapixel': [() => stripes(8000, 6000, FLAG).jpeg({ quality: 95 }), FLAG_HEXES, 4 / 3],
};

for (const [kind, [make, hexes, aspectRatio]] of Object.entries(IMAGES)) {
  test(`a ${kind} image gives its colors`, async ({ app }) => {
    await extract(app, make().toBuffer());
    await expectColorsNear(app, hexes);
    const { width, height } = await app.label('The chosen photo').boundingBox();
    if (aspectRatio) expect(width / height).toBeCloseTo(aspectRatio, 1);
  });
}

test('a white 1×1 image gives one color, and the editor asks for a second', async ({ app }) => {
  await extract(
    app,
    stripes(1, 1, [['#FFFFFF', 1]])
      .png()
      .toBuffer(),
  );
  await app.tap('Use colors');
  await app.expectSwatches(['#FFFFFF']);
  await app.sees('Add a second color before you save.');
  await app.tap('Add color');
  await app.save();
});

test('a file with no readable colors says why', async ({ app }) => {
  await extract(app, Buffer.from('not an image'));
  await app.sees(/not an image that can be read/);
  await app.chooseFile('Choose photo', await stripes(20, 20, []).png().toBuffer());
  await app.sees(/fully transparent/);
  await app.chooseFile('Choose photo', Buffer.from('text'), 'notes.txt', 'text/plain');
  await app.sees(/not an image that can be read/);
});

test('cancelling is quiet, and keeps the photo', async ({ app }) => {
  await extract(app, stripes(256, 64, FLAG).png().toBuffer());
  const [chooser] = await Promise.all([app.page.waitForEvent('filechooser'), app.tap('Change photo')]);
  await chooser.element().dispatchEvent('cancel');
  await app.sees('This image has only 3 colors.');
  await expect(app.page.getByRole('alert')).toHaveCount(0);
});
