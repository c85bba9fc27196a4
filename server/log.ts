/** Drizzle wraps the database's own error in one that quotes the query and its values. */
export const causeOf = (error: Error): NodeJS.ErrnoException =>
  error.cause instanceof Error ? error.cause : error;

/** Names the kind of error alone, since a message can quote a code or a favourite. */
export function logFailure(what: string, error: Error): void {
  const { code, name } = causeOf(error);
  console.error(`${new Date().toISOString()} ${what} failed: ${code ?? name}`);
}
