import type { SyncClient, SyncResult } from './client';
import { bareCode, CODE_LENGTH } from './code';
import type { Transfer } from './contract';
import type { RetryKeys } from './retry-keys';

interface Dependencies {
  client: SyncClient;
  retryKeys: RetryKeys;
  /** Adds a transfer to what the phone has, and says whether that would survive a restart. */
  keep(transfer: Transfer): Promise<boolean>;
}

/**
 * Uses a code so that, wherever the signal, the storage or the app gives out, entering it again
 * finishes the transfer: the server lets go of it only after the phone has stored it.
 */
export async function receiveTransfer(
  typed: string,
  { client, retryKeys, keep }: Dependencies,
): Promise<SyncResult<Transfer>> {
  const code = bareCode(typed);
  // Whatever else was pasted is neither saved nor sent.
  if (code.length !== CODE_LENGTH) return { outcome: 'not_found' };

  const retryKey = await retryKeys.savedFor(code);
  if (retryKey === undefined) return { outcome: 'unsaved' };

  const result = await client.redeem(code, retryKey);
  if (result.outcome === 'unreachable' || result.outcome === 'limited') return result;
  if (result.outcome === 'ok') {
    if (!(await keep(result.value))) return { outcome: 'unsaved' };
    // If this is lost, the server holds the transfer until the code expires.
    void client.confirm(code, retryKey);
  }
  await retryKeys.forget(code);
  return result;
}
