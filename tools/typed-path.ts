import { resolve } from 'node:path';

/** A path as its user meant it: npm runs scripts from the project's root, wherever it was called. */
export const typedPath = (path: string): string => resolve(process.env.INIT_CWD ?? '', path);
