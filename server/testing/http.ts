/** Posts `body` as JSON, or as it is if it is already text. */
export async function post(url: string, body: unknown, headers: Record<string, string> = {}) {
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', ...headers },
    body: typeof body === 'string' ? body : JSON.stringify(body),
  });
  return { status: response.status, body: await response.json() };
}

export const favouritesOf = (...hillIds: string[]) =>
  hillIds.map((hillId, sortIndex) => ({ hillId, addedAt: '2027-01-05T18:30:00.000Z', sortIndex }));
