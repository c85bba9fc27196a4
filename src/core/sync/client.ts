import { z } from 'zod';
import { SECOND_MS } from '../calendar/uk-clock';
import { exchange } from '../exchange';
import type { Clock, Fetch } from '../ports';
import {
  CONFIRM_PATH,
  CREATE_PATH,
  type IssuedCode,
  issuedCodeSchema,
  REDEEM_PATH,
  type Refusal,
  refusalSchema,
  RETRY_KEY_HEADER,
  type Transfer,
  transferSchema,
} from './contract';

const TIMEOUT_MS = 15 * SECOND_MS;

/** `unsaved` is the phone's own failure to store a retry key or a transfer. */
export type SyncFailure = Refusal | 'unreachable' | 'unsaved';
export type SyncResult<Value> = { outcome: 'ok'; value: Value } | { outcome: SyncFailure };

/** No call rejects. */
export interface SyncClient {
  create(transfer: Transfer): Promise<SyncResult<IssuedCode>>;
  redeem(bareCode: string, retryKey: string): Promise<SyncResult<Transfer>>;
  /** Tells the server that the transfer is stored here, so that it erases its copy. */
  confirm(bareCode: string, retryKey: string): Promise<SyncResult<unknown>>;
}

interface Dependencies {
  fetch: Fetch;
  clock: Clock;
  /** With none, the server counts as unreachable. */
  serverUrl: string | undefined;
}

const UNREACHABLE = { outcome: 'unreachable' } as const;

/** Goes by the body, so that a 404 or 200 from a Wi-Fi sign-in page is not taken for our answer. */
async function readAnswer<Value>(
  response: Response,
  schema: z.ZodType<Value>,
): Promise<SyncResult<Value>> {
  const body: unknown = await response.json();
  if (response.ok) return { outcome: 'ok', value: schema.parse(body) };
  return { outcome: refusalSchema.parse(body).error };
}

export function createSyncClient({ fetch, clock, serverUrl }: Dependencies): SyncClient {
  async function post<Value>(
    path: string,
    body: unknown,
    schema: z.ZodType<Value>,
    headers?: Record<string, string>,
  ): Promise<SyncResult<Value>> {
    if (serverUrl === undefined) return UNREACHABLE;
    const result = await exchange({ clock, timeoutMs: TIMEOUT_MS }, async (signal) => {
      const response = await fetch(serverUrl.replace(/\/$/, '') + path, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json', ...headers },
        body: JSON.stringify(body),
        credentials: 'omit',
        signal,
      });
      return readAnswer(response, schema);
    });
    return result ?? UNREACHABLE;
  }

  return {
    create: (transfer) => post(CREATE_PATH, transfer, issuedCodeSchema),
    redeem: (code, key) => post(REDEEM_PATH, { code }, transferSchema, { [RETRY_KEY_HEADER]: key }),
    confirm: (code, key) => post(CONFIRM_PATH, { code }, z.unknown(), { [RETRY_KEY_HEADER]: key }),
  };
}
