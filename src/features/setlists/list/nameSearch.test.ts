import { expect, test } from 'vitest';

import { filterByName } from './nameSearch';

const NAMES = ['Harbour Lights', 'Águas de Março', "Don't Stop", '夜に駆ける', 'Take 5 (live)'];

function searchNames(query) {
  const records = NAMES.map((name) => ({ name }));
  return filterByName(records, query).map(({ name }) => name);
}

test.each([
  ['HARBOUR', 'Harbour Lights'],
  [' lights  harb ', 'Harbour Lights'],
  ['aguas de marco', 'Águas de Março'],
  ['don’t', "Don't Stop"],
  ['駆け', '夜に駆ける'],
  ['５', 'Take 5 (live)'],
  ['(', 'Take 5 (live)'],
])('the query "%s" finds only "%s"', (query, expectedName) => {
  expect(searchNames(query)).toEqual([expectedName]);
});

test('a blank query keeps every record in order', () => {
  expect(searchNames('  ')).toEqual(NAMES);
});
