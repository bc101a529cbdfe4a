// Everything that the app keeps, and the actions that change it.
import { MAX_KITS, MAX_PALETTES } from '../../constants/limits';
import { isKit, kitProblem } from '../../utils/records/kit';
import { isPalette, paletteProblem } from '../../utils/records/palette';
import { DEFAULT_SETTINGS, isSettings } from '../../utils/records/settings';
import { createCollection } from './collection';
import { createRecordList } from './recordList';

const listOf = (isItem) => (value) => Array.isArray(value) && value.every(isItem);

export const COLLECTIONS = [
  { key: 'palettes', label: 'palettes', empty: [], isValid: listOf(isPalette) },
  { key: 'kits', label: 'brand kits', empty: [], isValid: listOf(isKit) },
  { key: 'settings', label: 'settings', empty: DEFAULT_SETTINGS, isValid: isSettings },
  { key: 'tips', label: 'tips', empty: [], isValid: listOf((tip) => typeof tip?.id === 'string') },
];

// Tidying follows a write that has succeeded. If it fails, the next launch or kit change does it.
const leaveForLater = () => {};

/** The kits without their links to palettes that are gone. With no such link, the same list. */
function unlinked(kits, palettes) {
  const ids = new Set(palettes.map((palette) => palette.id));
  const isOrphan = (kit) => kit.paletteId && !ids.has(kit.paletteId);
  return kits.some(isOrphan) ? kits.map((kit) => (isOrphan(kit) ? { ...kit, paletteId: null } : kit)) : kits;
}

export function createStore({ logoFiles, now, newId, ...access }) {
  const collections = Object.fromEntries(COLLECTIONS.map((spec) => [spec.key, createCollection(spec, access)]));
  const { palettes, kits, settings, tips } = collections;
  const paletteRules = { limit: MAX_PALETTES, defaults: { favorite: false }, problemOf: paletteProblem };
  const paletteList = createRecordList(palettes, { ...paletteRules, now, newId });
  const kitList = createRecordList(kits, { limit: MAX_KITS, problemOf: kitProblem, now, newId });

  // A palette is deleted before its kits are unlinked. A stop between the two is mended from here.
  async function unlinkOrphans(records) {
    const existing = records.some((kit) => kit.paletteId) && (await palettes.load());
    if (!existing) return records;
    return unlinked(records, existing);
  }
  const mendLinks = () => kits.update(unlinkOrphans, { mayExceedLimit: true }).catch(leaveForLater);

  async function dropUnusedLogos(records) {
    const used = new Set(records.map((kit) => kit.logoUri));
    await Promise.all((await logoFiles.list()).filter((name) => !used.has(name)).map(logoFiles.remove));
    return records;
  }
  const sweepLogos = () => kits.update(dropUnusedLogos).catch(leaveForLater);

  return {
    async load() {
      const [, allPalettes, allKits] = await Promise.all(
        [settings, palettes, kits, tips].map((collection) => collection.load()),
      );
      if (allPalettes && allKits && unlinked(allKits, allPalettes) !== allKits) await mendLinks();
    },
    reload: (key) => collections[key]?.load(),

    savePalette: (fields) => paletteList.save(fields),
    duplicatePalette: paletteList.duplicate,
    setFavorite: (id, favorite) => paletteList.mark(id, { favorite }),
    async deletePalette(id) {
      await paletteList.remove(id);
      await mendLinks();
    },

    /** `newLogo` is a PNG in base64. Each logo gets a new file name, so copies of a kit can share one. */
    async saveKit(fields, newLogo) {
      const logoUri = newLogo ? `${newId()}.png` : fields.logoUri;
      try {
        await kitList.save({ ...fields, logoUri }, () => newLogo && logoFiles.write(logoUri, newLogo));
      } finally {
        await sweepLogos();
      }
      await mendLinks();
    },
    duplicateKit: kitList.duplicate,
    async deleteKit(id) {
      await kitList.remove(id);
      await sweepLogos();
    },

    changeSettings: (change) => settings.update((current) => ({ ...current, ...change(current) })),
    addTip: (tip) => tips.update((records) => [...records, { id: newId(), ...tip, date: now().toISOString() }]),
  };
}
