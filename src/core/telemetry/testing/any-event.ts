import * as fc from 'fast-check';
import { EVENTS } from '../events';

export const anyEvent = fc.oneof(
  ...Object.entries(EVENTS).map(([name, { fields }]) =>
    fc.record({
      name: fc.constant(name),
      ...Object.fromEntries(
        Object.entries(fields).map(([field, values]) => [field, fc.constantFrom(...values)]),
      ),
    }),
  ),
);
