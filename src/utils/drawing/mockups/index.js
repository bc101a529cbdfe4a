// A kit's mockups, in its template's order.
import { templateOf } from '../../../config/templates.js';
import { MOCKUP_LABELS } from '../../../constants/labels.js';
import { brandOf } from './brand.js';
import { businessCard } from './businessCard.js';
import { letterhead } from './letterhead.js';
import { mobileScreen } from './mobileScreen.js';
import { webHero } from './webHero.js';

const LAYOUTS = { businessCard, mobileScreen, webHero, letterhead };

export function mockupsOf(kit, logoSize) {
  const brand = brandOf(kit, logoSize);
  return templateOf(kit.templateId).mockups.map((id) => ({ label: MOCKUP_LABELS[id], drawing: LAYOUTS[id](brand) }));
}
