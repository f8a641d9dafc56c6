import { expect, it } from 'vitest';

import { applyRowEdits } from './previewRows';
import { parseLineList } from '../parsing/parseLineList';

const ROWS = await parseLineList(['Slow Waltz - 84', 'BREAK', 'Night Bus', '1979 - 127']);

it('selects the first songs that fit, and no heading', () => {
  const selection = applyRowEdits(ROWS, new Map(), 2).map(({ isSelected }) => isSelected);
  expect(selection).toEqual([true, false, true, false]);
});

it('flags the missing tempo of a heading that the user selects', () => {
  const rows = applyRowEdits(ROWS, new Map([[1, { isSelected: true }]]), Infinity);
  expect(rows[1].flags).toEqual([{ code: 'tempoMissing' }]);
});

it('clears the flags of a corrected row', () => {
  const song = { ...ROWS[2].song, bpm: 96 };
  expect(applyRowEdits(ROWS, new Map([[2, { song }]]), Infinity)[2]).toMatchObject({
    song,
    flags: [],
  });
});
