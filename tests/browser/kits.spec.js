// Brand kits, their mockups and their PDF.
import { FONT_FAMILIES } from '../support/fonts.js';
import { stripes } from '../support/images.js';
import { OCEAN, kitOf, manyKits } from '../support/records.js';
import { expect, test } from './support/app.js';

const overflowing = (texts) =>
  texts.evaluateAll((all) =>
    all
      .filter((text) => {
        // Tall letters reach a little past their line, which hides nothing.
        const slack = parseFloat(getComputedStyle(text).fontSize) / 2;
        const isCut = text.scrollHeight > text.clientHeight + slack || text.scrollWidth > text.clientWidth + 1;
        return isCut || text.offsetHeight > text.parentElement.offsetHeight + 1;
      })
      .map((text) => text.textContent),
  );

/** Exports the PDF, and gives a page that holds the document that was printed. */
async function printed(app) {
  await app.tap('Export PDF');
  const html = await (await app.page.waitForFunction(() => window.printedHtml)).jsonValue();
  const sheet = await app.page.context().newPage();
  await sheet.setContent(html);
  await sheet.evaluate(() => document.fonts.ready);
  return sheet;
}

test.beforeEach(({ page }) =>
  page.addInitScript(() => {
    window.print = () => Object.assign(window.top, { printedHtml: window.frameElement.srcdoc });
  }),
);

test('a kit keeps its logo through a reload, and prints its own document with text as text', async ({
  app,
}, testInfo) => {
  await app.launch({ palettes: [OCEAN] });
  await app.tap('Brand Studio', 'New kit', 'Editorial');
  await app.chooseFile(
    'Choose logo',
    await stripes(1200, 600, [['#1A73E8', 0.5]])
      .png()
      .toBuffer(),
  );
  await app.sees('Remove logo');
  await app.fill('Company', '<b>&"A"</b>');
  await app.fill('Email', 'hello@harbor.example');
  await app.save();
  await app.page.reload();
  await app.tap('Brand Studio', 'Ocean');
  const logo = app.label('Letterhead mockup').locator('img');
  await expect(logo).toHaveJSProperty('naturalWidth', 512);
  expect(await app.page.evaluate(() => JSON.stringify(localStorage).length)).toBeLessThan(2500);

  const sheet = await printed(app);
  const text = await sheet.locator('body').innerText();
  for (const expected of [
    '#0F6CBD',
    '#BD600F',
    'Playfair Display',
    'Source Sans 3',
    '<b>&"A"</b>',
    'hello@harbor.example',
  ]) {
    expect(text).toContain(expected);
  }
  await expect(sheet.locator('b')).toHaveCount(0);
  await expect(sheet.getByLabel('Logo')).toHaveCount(5);
  await expect(sheet).toHaveTitle('ocean');
  const pdf = (await sheet.pdf({ path: testInfo.outputPath('kit.pdf'), preferCSSPageSize: true })).toString('latin1');
  expect(pdf.match(/\/MediaBox \[0 0 612 792\]/g)).toHaveLength(4);
  expect(pdf).toMatch(/FontName \/\w+\+PlayfairDisplay/);
  expect(pdf).toMatch(/FontName \/\w+\+SourceSans3/);
});

const TEXTS = {
  long: {
    company: 'Worldwide Mediterranean Manufacturing & Wholesale Company Ltd',
    website: `https://www.${'wholesale-'.repeat(6)}.example`,
    email: `${'management.'.repeat(5)}@wholesale-manufacturing.example`.slice(-80),
    phone: '+1 (555) 010-0199 ext. 123456',
  },
  accented: { company: 'Łódź Žürich Ångström Việt Ελλάδα Москва', website: 'ñandú.example', email: '', phone: '' },
  'non-Latin': {
    company: '東京デザイン株式会社'.repeat(6),
    website: 'شركة التصميم العربية',
    email: 'डिज़ाइन स्टूडियो 🌊',
    phone: '',
  },
};

for (const [kind, contact] of Object.entries(TEXTS)) {
  test(`${kind} text stays inside its boxes in every font pair, on screen and in the PDF`, async ({ app }) => {
    const kits = FONT_FAMILIES.map(([headingFont, bodyFont]) =>
      kitOf(`Kit in ${headingFont}`, { headingFont, bodyFont, contact }),
    );
    await app.launch({ kits });
    await app.tap('Brand Studio');
    for (const { name } of kits) {
      await app.tap(name);
      const texts = app.byId('text-box').locator('> *');
      await expect(texts.first()).toHaveCSS('font-family', /-heading/);
      expect(await overflowing(texts), name).toEqual([]);
      const sheet = await printed(app);
      expect(await overflowing(sheet.locator('p')), name).toEqual([]);
      await sheet.close();
      await app.page.evaluate(() => delete window.printedHtml);
      await app.back();
    }
  });
}

test('fonts load only when needed, and a failure leaves a message', async ({ app, page }) => {
  const requests = [];
  await page.route(/PlayfairDisplay|SourceSans/, (route) => requests.push(route.request().url()) && route.abort());
  await app.launch({ kits: [kitOf('Harbor')] });
  await app.tap('Brand Studio');
  expect(requests).toEqual([]);
  await app.tap('Harbor');
  await expect(page.getByText(/fonts could not be loaded/)).toBeVisible({ timeout: 30_000 });
  await app.sees('Welcome back');
});

test('the 501st kit is refused until one is deleted', async ({ app }) => {
  await app.launch({ kits: manyKits(500) });
  await app.tap('Brand Studio', 'New kit', 'Blank', 'Save');
  await app.sees('Limit reached: delete items to add more.');
  await app.back();
  await app.sees('500 / 500');
  await app.tap('More for Kit 1', 'Delete', 'Delete');
  await app.sees('499 / 500');
  await app.tap('More for Kit 2', 'Duplicate');
  await expect(app.text('Kit 2 copy')).toBeInViewport();
});
