import { z } from 'zod';

/** Undefined if the text is not JSON, or does not fit the schema. */
export function parseJson<T>(schema: z.ZodType<T>, text: string): T | undefined {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}

/** A list in which a bad item costs only itself. */
export const listOfValid = <T>(item: z.ZodType<T>): z.ZodType<T[]> =>
  z.array(z.unknown()).transform((items) => items.flatMap((it) => item.safeParse(it).data ?? []));
