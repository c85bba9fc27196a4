import { isNotNull } from 'drizzle-orm';
import { index, json, pgTable, text, timestamp } from 'drizzle-orm/pg-core';
import type { Transfer } from '@/core/sync/contract';

export const syncCodes = pgTable(
  'sync_codes',
  {
    codeHash: text('code_hash').primaryKey(),
    /** Null once confirmed or expired. Not jsonb, which refuses some strings that JSON allows. */
    transfer: json('transfer').$type<Transfer>(),
    expiresAt: timestamp('expires_at', { withTimezone: true }).notNull(),
    redeemedAt: timestamp('redeemed_at', { withTimezone: true }),
    retryKeyHash: text('retry_key_hash'),
  },
  (codes) => [
    index('sync_codes_to_erase').on(codes.expiresAt).where(isNotNull(codes.transfer)),
    index('sync_codes_to_delete').on(codes.redeemedAt).where(isNotNull(codes.redeemedAt)),
  ],
);
