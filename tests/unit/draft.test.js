// The editor's rules: locks, Regenerate, Reset, hand edits, undo, and reopening.
import { HARMONIES, harmonyOf, hexToHsb, scaleOf, strongestPair } from '../../src/utils/color';
import { WHEELS } from '../../src/utils/color/wheels';
import { draftOf, newDraft, paletteFieldsOf, toScale } from '../../src/utils/draft/convert';
import * as edits from '../../src/utils/draft/edits';
import { addSaturation, handlesOf, moveAlone, turnBy, turnTo } from '../../src/utils/draft/handles';
import { historyReducer, newHistory } from '../../src/utils/draft/history';
import { addNeutrals } from '../../src/utils/draft/neutrals';
import { setSteps } from '../../src/utils/draft/scaleRecipe';
import { hexesOf, paletteProblem } from '../../src/utils/records/palette';
import { pickFrom, randomHex, seededRandom } from '../support/random';

const harmony = (baseHex, type) => edits.setHarmonyType(newDraft({ source: 'harmony', baseHex }), type);
const shown = (draft) => hexesOf(draft.swatches);
const keyAt = (draft, index) => draft.swatches[index].key;
const lock = (draft, index) => edits.toggleLock(draft, keyAt(draft, index));
const reopened = (draft) => draftOf(JSON.parse(JSON.stringify(paletteFieldsOf(draft))));

/** A random edit that the editor offers for this draft. Chance is drawn here, so that the edit is repeatable. */
function randomEdit(draft, random) {
  const pick = (list) => pickFrom(list, random);
  const { key } = pick(draft.swatches);
  const change = { angle: 360 * random(), saturation: 120 * random() - 60 };
  const handle = draft.source === 'harmony' && pick(handlesOf(draft));
  const shared = [
    [edits.toggleLock, key],
    [edits.toggleLock, key],
    [edits.recolor, key, randomHex(random)],
    [edits.nameSwatch, key, 'sky'],
    [edits.moveSwatch, key, Math.floor(12 * random())],
    [edits.removeSwatch, key],
    [edits.addSwatch, seededRandom(random() * 1e9)],
    [edits.addSwatch, seededRandom(random() * 1e9)],
    [edits.regenerate, seededRandom(random() * 1e9)],
    [addNeutrals],
  ];
  const based = [
    [edits.setBaseHex, pick([randomHex(random), '#000000', '#FFFFFF'])],
    [edits.makeBase, key],
  ];
  const own = {
    harmony: [
      ...based,
      [edits.setHarmonyType, pick(Object.keys(HARMONIES))],
      [edits.configure, { wheel: pick(Object.keys(WHEELS)) }],
      [edits.resetColors],
      [random() < 0.3 ? toScale : addSaturation],
      [turnBy, change],
      handle ? [moveAlone, handle.key, change] : [addSaturation],
    ],
    mono: [
      ...based,
      [setSteps, 3 + Math.floor(10 * random())],
      [edits.configure, { mode: pick(['tints', 'shades', 'gradient']) }],
    ],
  };
  return pick([...shared, ...(own[draft.source] ?? [])]);
}

test.each(['harmony', 'mono', 'pastel', 'manual'])(
  'random edits of a %s draft keep every promise, and undo to the start',
  (source) => {
    for (let seed = 1; seed <= 30; seed++) {
      const random = seededRandom(seed * 104729);
      const start = newDraft({ source }, random);
      let history = newHistory(start);
      for (let step = 0; step < 60; step++) {
        const before = history.present;
        const [edit, ...args] = randomEdit(before, random);
        history = historyReducer(history, { type: 'edit', change: (draft) => edit(draft, ...args) });
        const after = history.present;
        const hexAfter = new Map(after.swatches.map(({ key, hex }) => [key, hex]));
        const slots = after.swatches.map(({ slot }) => slot).filter((slot) => slot !== null);
        for (const { key, hex, locked } of before.swatches) {
          if (locked) expect(hexAfter.get(key)).toBe(hex);
          else if (edit === edits.regenerate) expect(hexAfter.get(key)).not.toBe(hex);
        }
        if (edit === edits.addSwatch) expect(after.swatches).toHaveLength(Math.min(12, before.swatches.length + 1));
        expect(hexAfter.size).toBe(after.swatches.length);
        expect(new Set(slots).size).toBe(slots.length);
        expect(paletteProblem(paletteFieldsOf(after))).toBeNull();
        expect(paletteFieldsOf(reopened(after))).toEqual(paletteFieldsOf(after));
      }
      const end = history.present;
      while (history.past) history = historyReducer(history, { type: 'undo' });
      expect(history.present).toBe(start);
      while (history.future) history = historyReducer(history, { type: 'redo' });
      expect(history.present).toBe(end);
    }
  },
);

test('adding swatches gives the engine’s companions, and they follow the base', () => {
  const grown = Array.from({ length: 11 }).reduce((draft) => edits.addSwatch(draft), harmony('#0F6CBD', 'triadic'));
  expect(shown(grown)).toEqual(harmonyOf('#0F6CBD', 'triadic', { count: 12 }));
  expect(shown(edits.setBaseHex(grown, '#C0392B'))).toEqual(harmonyOf('#C0392B', 'triadic', { count: 12 }));
  expect(shown(edits.setHarmonyType(grown, 'square'))).toEqual(harmonyOf('#0F6CBD', 'square', { count: 12 }));
});

test('Regenerate with no lock gives the exact harmony of a new base', () => {
  const edited = edits.addSwatch(harmony('#FF0000', 'square'));
  const next = edits.regenerate(edits.recolor(edited, keyAt(edited, 4), '#123456'), seededRandom(1));
  expect(next.base.hex).not.toBe('#FF0000');
  expect(shown(next)).toEqual(harmonyOf(next.base.hex, 'square', { count: 5 }));
});

test('Regenerate with a lock keeps the hues around it, and Reset gives the exact harmony', () => {
  const locked = lock(harmony('#FF0000', 'triadic'), 1);
  const next = edits.regenerate(edits.setBaseHex(locked, '#FFAA00'), seededRandom(2));
  expect(shown(next).map((hex) => Math.round(hexToHsb(hex).h))).toEqual([0, 120, 240]);
  const baseLocked = edits.regenerate(lock(harmony('#FF0000', 'triadic'), 0), seededRandom(3));
  expect(shown(edits.resetColors(baseLocked))).toEqual(['#FF0000', '#00FF00', '#0000FF']);
  expect(edits.canRegenerate(lock(lock(locked, 0), 2))).toBe(false);
});

test('a handle moved alone changes nothing else, and then turns with the set', () => {
  const start = edits.addSwatch(harmony('#FF0000', 'triadic'));
  const moved = moveAlone(start, keyAt(start, 1), { angle: -60, saturation: 0 });
  expect(shown(moved)).toEqual(shown(start).with(1, '#FFFF00'));
  expect(shown(turnBy(moved, { angle: 60, saturation: 0 })).slice(0, 3)).toEqual(['#FFFF00', '#00FF00', '#FF00FF']);
  expect(shown(moveAlone(start, keyAt(start, 0), { angle: 60, saturation: 0 }))).toEqual(
    shown(start).with(0, '#FFFF00'),
  );
});

test('a swatch made the base leads the harmony and keeps its name', () => {
  const start = harmony('#FF0000', 'triadic');
  const next = edits.makeBase(edits.nameSwatch(start, keyAt(start, 2), 'sea'), keyAt(start, 2));
  expect(shown(next)).toEqual(['#0000FF', '#FF0000', '#00FF00']);
  expect(next.swatches[0].name).toBe('sea');
});

test('hue 210 survives a saturation of 0', () => {
  const gray = turnTo(harmony('#FF0000', 'triadic'), { h: 210, s: 0, b: 80 });
  expect(shown(gray)).toEqual(['#CCCCCC', '#CCCCCC', '#CCCCCC']);
  expect(addSaturation(gray).base.hsb.h).toBe(210);
});

test('neutrals give any harmony or preset an AAA pair', () => {
  const random = seededRandom(4);
  for (let round = 0; round < 100; round++) {
    for (const draft of [harmony(randomHex(random), 'square'), newDraft({ source: 'pastel' }, random)]) {
      expect(strongestPair(shown(addNeutrals(draft))).ratio).toBeGreaterThanOrEqual(7);
    }
  }
});

test('a scale follows its steps and mode', () => {
  const draft = edits.configure(setSteps(newDraft({ source: 'mono', baseHex: '#FF0000' }), 3), { mode: 'tints' });
  expect(shown(draft)).toEqual(scaleOf('#FF0000', 'tints', 3));
  expect(shown(edits.addSwatch(draft))).toEqual(scaleOf('#FF0000', 'tints', 4));
});

test('a drag is one undo step, and one that ends where it began is none', () => {
  const drag = (history, angle) =>
    historyReducer(history, {
      type: 'edit',
      gesture: 'drag',
      change: (draft) => turnBy(draft, { angle, saturation: 0 }),
    });
  const start = newHistory(harmony('#FF0000', 'triadic'));
  const dragged = [20, 40, 60].reduce(drag, start);
  expect(dragged.present.base.hex).toBe('#FFFF00');
  expect(historyReducer(dragged, { type: 'undo' }).present).toBe(start.present);
  expect(drag(dragged, 0).past).toBeNull();
});
