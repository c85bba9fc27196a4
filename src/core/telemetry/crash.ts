import { parse as parseStack } from 'stacktrace-parser';
import { z } from 'zod';

const MAX_FRAMES = 16;
/** The parser's patterns backtrack, and no real frame is this long. */
const MAX_LINE_LENGTH = 500;

const ERROR_CLASS = /^([A-Z][A-Za-z]{0,40})?(Error|Exception)$/;
/** Engines name a function after its key, which can be a hill's id, so only identifiers pass. */
const FUNCTION_NAME = /^[A-Za-z_$][\w$]{0,60}(\.[A-Za-z_$][\w$]{0,60})?$/;
/** "at name (…)" in V8 and Hermes; "name@…" in Safari and Firefox. */
const FRAME_LINE = /^\s+at |^\S*@/;

export const crashSchema = z.object({
  kind: z.enum(['uncaught', 'rejection', 'render']),
  errorClass: z.string().regex(ERROR_CLASS),
  /** "function:line:column", innermost first. */
  frames: z.array(z.string().regex(/^[\w$.?]+:\d+:\d+$/)).max(MAX_FRAMES),
  appVersion: z.string(),
});
export type Crash = z.infer<typeof crashSchema>;
export type CrashKind = Crash['kind'];

function framesOf({ stack = '', message }: Error): string[] {
  // The stack begins with the message, whose own lines can look like frames.
  const lines = (message ? stack.replace(`: ${message}`, '') : stack)
    .split('\n')
    .filter((line) => line.length <= MAX_LINE_LENGTH && FRAME_LINE.test(line))
    .slice(0, MAX_FRAMES);
  // The parser does not know the words that Hermes puts before a place in bytecode.
  return parseStack(lines.join('\n').replaceAll('(address at ', '(')).map(
    ({ methodName, lineNumber, column }) => {
      const name = methodName.replace(/^(async|new) /, '');
      return `${FUNCTION_NAME.test(name) ? name : '?'}:${lineNumber ?? 0}:${column ?? 0}`;
    },
  );
}

/** Where the code failed, and no more. Messages, paths and URLs can say where the user is. */
export function scrubCrash(thrown: unknown, kind: CrashKind, appVersion: string): Crash {
  try {
    if (thrown instanceof Error) {
      const { name } = thrown;
      const errorClass = ERROR_CLASS.test(name) ? name : 'Error';
      return crashSchema.parse({ kind, errorClass, frames: framesOf(thrown), appVersion });
    }
  } catch {
    // Anything can be thrown, even an object that throws when it is read.
  }
  return { kind, errorClass: 'UnknownError', frames: [], appVersion };
}
