import { expect, test } from 'vitest';

import { findGrouping, getGroupingAccents, listGroupings } from './accents';

test('2+2+3 accents beats 1, 3 and 5', () => {
  expect(getGroupingAccents('2+2+3').join(' ')).toBe(
    'accent normal accent normal accent normal normal',
  );
});

const listedGroupings = Array.from({ length: 16 }, (_, index) => index + 1).flatMap((beatsPerBar) =>
  listGroupings(beatsPerBar).map((grouping) => [grouping, beatsPerBar]),
);

test.each(listedGroupings)('the grouping %s fills a bar of %d beats', (grouping, beatsPerBar) => {
  expect(getGroupingAccents(grouping)).toHaveLength(beatsPerBar);
});

test('accents with a ghost beat match no grouping', () => {
  expect(findGrouping(['accent', 'ghost', 'normal', 'accent', 'normal'])).toBeUndefined();
});
