import { expect, test } from 'vitest';
import { readFavourites } from './stored-favourites';
import { favouritesLoss } from './wording';

const IDS = ['278', '1963', '2359', '1977', '518'];
const ITEMS = IDS.map((hillId, sortIndex) => ({
  hillId,
  addedAt: `2027-01-0${sortIndex + 1}T19:30:00.000Z`,
  sortIndex,
}));
const TEXT = JSON.stringify({ items: ITEMS });
const PLACES = [...TEXT].map((_, at) => at);

const idsIn = (text) => readFavourites(text).items.map(({ hillId }) => hillId);
const noticeOf = (text) =>
  favouritesLoss(readFavourites(text))?.replace('Your saved favourites were damaged. ', '');

test.each([
  ['no closing brace', TEXT.slice(0, -1)],
  ['a damaged name for the list', TEXT.replace('items', 'itemt')],
  ['a tail of zeroes', `${TEXT}\0\0\0`],
  ['a byte-order mark', `\uFEFF${TEXT}`],
])('a list with %s is recovered whole, with no notice', (_damage, text) => {
  expect([readFavourites(text).items, noticeOf(text)]).toEqual([ITEMS, undefined]);
});

test.each([
  [TEXT.replace('hillId', 'hillIe'), "1 hill couldn't be read, and 4 could."],
  [TEXT.replaceAll('hillId', 'hillIe'), "5 hills couldn't be read."],
  [TEXT.replace('hillId', 'hillIe').slice(0, -1), "1 hill couldn't be read, and 4 could."],
  [TEXT.slice(0, TEXT.indexOf('1963') + 2), "At least 1 hill couldn't be read, and 1 could."],
  [TEXT.slice(0, TEXT.indexOf('},') + 1), '1 hill could be read, but others may be missing.'],
  ['', 'None could be read.'],
])('the notice counts what was lost (%#)', (text, notice) => {
  expect(noticeOf(text)).toBe(notice);
});

test('an empty list is no loss', () => {
  expect(noticeOf('{"items":[]}')).toBeUndefined();
});

test('wherever the list is cut, every whole id is kept, none is invented, and a loss is told', () => {
  for (const text of PLACES.map((at) => TEXT.slice(0, at))) {
    const whole = IDS.filter((id) => text.includes(`"${id}"`));
    expect(idsIn(text), text).toEqual(whole);
    if (whole.length < IDS.length) expect(noticeOf(text), text).toBeDefined();
  }
});

test.each(['', 'x', '\0', '"', '{', '}', ']', ','])(
  'one character changed to %j costs one favourite at most, and never unnoticed',
  (character) => {
    for (const text of PLACES.map((at) => TEXT.slice(0, at) + character + TEXT.slice(at + 1))) {
      const { items, lostCount } = readFavourites(text);
      expect(lostCount, text).toBeLessThanOrEqual(1);
      expect(items.length + lostCount, text).toBe(IDS.length);
    }
  },
);
