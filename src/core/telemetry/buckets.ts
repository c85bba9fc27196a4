/** The broad ranges in which a count or a time is recorded, so that no exact figure is. */

import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@/core/calendar/uk-clock';

/** Each bucket, with the value at which the next one begins. */
export const RESULT_COUNTS = [
  ['0', 1],
  ['1', 2],
  ['2-9', 10],
  ['10+', Infinity],
] as const;
export const WAITS = [
  ['under 1 s', SECOND_MS],
  ['1-3 s', 3 * SECOND_MS],
  ['3-10 s', 10 * SECOND_MS],
  ['over 10 s', Infinity],
] as const;
export const LONG_WAITS = [
  ['under 3 s', 3 * SECOND_MS],
  ['3-10 s', 10 * SECOND_MS],
  ['10-60 s', MINUTE_MS],
  ['1-3 min', 3 * MINUTE_MS],
  ['over 3 min', Infinity],
] as const;
export const AGES = [
  ['under 1 h', HOUR_MS],
  ['1-6 h', 6 * HOUR_MS],
  ['6-24 h', DAY_MS],
  ['1-3 days', 3 * DAY_MS],
  ['over 3 days', Infinity],
] as const;

type Buckets<Name> = readonly [...(readonly [Name, number])[], readonly [Name, number]];

export const namesOf = <Name>(buckets: Buckets<Name>): Name[] => buckets.map(([name]) => name);

const bucketIn =
  <Name>(buckets: Buckets<Name>) =>
  (value: number): Name =>
    buckets.reduceRight((higher, bucket) => (value < bucket[1] ? bucket : higher))[0];

export const resultsBucket = bucketIn(RESULT_COUNTS);
export const waitBucket = bucketIn(WAITS);
export const longWaitBucket = bucketIn(LONG_WAITS);
export const ageBucket = bucketIn(AGES);
