// Makes and shares the PDF of a palette or a kit.
import { fontFilesOf } from '../config/fonts';
import { BLANK_TEMPLATE } from '../config/templates';
import { fileStemOf } from '../utils/exporters/naming';
import { pagesToHtml } from '../utils/pdf/html';
import { kitPages } from '../utils/pdf/kitPages';
import { palettePage } from '../utils/pdf/palettePage';
import { analytics } from './adapters';
import { base64OfAsset } from './device/assetData';
import { sharePdf } from './device/share';
import { storedLogo } from './logo';

async function share({ fileStem, families, pages, logo }) {
  const files = fontFilesOf(families.heading, families.body);
  const fontOf = async (role) => [role, { family: families[role], base64: await base64OfAsset(files[role]) }];
  const fonts = Object.fromEntries(await Promise.all(Object.keys(files).map(fontOf)));
  await sharePdf({ fileStem, html: pagesToHtml({ title: fileStem, pages, fonts, logo }) });
  analytics.track('pdf_exported');
}

export const sharePalettePdf = (palette) =>
  share({ fileStem: fileStemOf(palette.name), families: BLANK_TEMPLATE.defaultFonts, pages: [palettePage(palette)] });

export async function shareKitPdf(kit, palette) {
  const logo = kit.logoUri && (await storedLogo(kit.logoUri));
  await share({
    fileStem: fileStemOf(kit.name, 'brand-kit'),
    families: { heading: kit.headingFont, body: kit.bodyFont },
    pages: kitPages(kit, palette, logo),
    logo: logo?.base64,
  });
}
