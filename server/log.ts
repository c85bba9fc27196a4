/** Names the kind of error alone, since a database error's message quotes the query's values. */
export function logFailure(what: string, error: unknown): void {
  const root = error instanceof Error && error.cause instanceof Error ? error.cause : error;
  const kind = root instanceof Error ? ('code' in root ? root.code : root.name) : 'unknown';
  console.error(`${new Date().toISOString()} ${what} failed: ${kind}`);
}
