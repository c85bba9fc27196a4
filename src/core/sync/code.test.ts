import { expect, test } from 'vitest';
import { bareCode } from './code';

test.each([
  'ACDE-FH23-45',
  'acdefh2345',
  ' acde fh23 45\r\n',
  'acd efh 23 45',
  'ACDE–FH23—45',
  'ACDE\u2011FH23\u221245\u200b',
  'ＡＣＤＥ－ＦＨ２３－４５',
  'Code: ACDE-FH23-45',
  'code:acdefh2345.',
  'Take that “acde fh23 45”, it’s yours',
  'They were at home: _ACDE – FH23 – 45_',
  'ACDE-FH23-45\nWorks once, until 09:30 on 5 Feb',
])('%j is the code ACDEFH2345', (typed) => {
  expect(bareCode(typed)).toBe('ACDEFH2345');
});

test.each([
  ['ACDE-FH23-4', 'ACDEFH234'],
  ['ACDE-FH23-456', 'ACDEFH23456'],
  [' - ', ''],
])('%j is not made into a code', (typed, bare) => {
  expect(bareCode(typed)).toBe(bare);
});
