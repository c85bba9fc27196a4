import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { scrubCrash } from './crash';

const scrub = (thrown) => scrubCrash(thrown, 'uncaught', '1.0.0');
const withStack = (stack, message = 'No hill at 56.79685:5') =>
  Object.assign(new TypeError(message), { stack });

test.each([
  [
    'release Hermes',
    `TypeError: No hill at 56.79685:5
    at rankHills (address at index.android.bundle:1:20456)
    at map (native)
    at anonymous (address at /var/containers/Bundle/Application/5A1F/Hill.app/main.jsbundle:1:311)`,
    ['rankHills:1:20456', 'map:0:0', 'anonymous:1:311'],
  ],
  [
    'Chromium',
    `TypeError: No hill at 56.79685:5
    at Object.onPress (https://hills.example/entry.js:12:34)
    at async load (https://hills.example/hill/278?q=nevis:5:6)
    at Object.278 (https://hills.example/entry.js:7:8)
    at https://hills.example/entry.js:9:10`,
    ['Object.onPress:12:34', 'load:5:6', '?:7:8', '?:9:10'],
  ],
  [
    'Safari and Firefox',
    'onPress@https://hills.example/entry.js:12:34\n@https://hills.example/hill/278:9:10',
    ['onPress:12:34', '?:9:10'],
  ],
])('a stack from %s keeps names and places in the code, and no more', (_engine, stack, frames) => {
  expect(scrub(withStack(stack))).toEqual({
    kind: 'uncaught',
    errorClass: 'TypeError',
    frames,
    appVersion: '1.0.0',
  });
});

test('only the innermost 16 frames are kept', () => {
  const lines = Array.from({ length: 5000 }, (_, depth) => `    at f${depth} (/app.js:1:2)`);
  const { frames } = scrub(withStack(lines.join('\n')));
  expect([frames.length, frames[0]]).toEqual([16, 'f0:1:2']);
});

test('no message changes what is kept, even one that looks like a stack', () => {
  const piece = fc.oneof(
    fc.string(),
    fc.constantFrom('\n', '\n    at BenNevis (/hill/278:56:79)', '\nnevis@https://a.example:5:6'),
  );
  fc.assert(
    fc.property(fc.array(piece), (pieces) => {
      const [plain, planted] = ['', pieces.join('')].map((message) => scrub(new Error(message)));
      expect(plain.frames).not.toEqual([]);
      expect(planted).toEqual(plain);
    }),
    { seed: 1 },
  );
});

test('a name that is not an error class is dropped', () => {
  expect(scrub(Object.assign(new Error(), { name: 'Ben Nevis' })).errorClass).toBe('Error');
});

test('nothing is kept of a thrown value that is not an error, or that cannot be read', () => {
  const unreadable = Object.defineProperty(new Error(), 'stack', {
    get() {
      throw new Error();
    },
  });
  fc.assert(
    fc.property(fc.anything(), (thrown) => {
      expect(scrub(thrown)).toEqual({
        kind: 'uncaught',
        errorClass: 'UnknownError',
        frames: [],
        appVersion: '1.0.0',
      });
    }),
    { seed: 1, examples: [[unreadable]] },
  );
});
