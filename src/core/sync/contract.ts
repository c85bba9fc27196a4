/** The sync API's paths and bodies, for the app and the server alike. docs/sync.md describes them. */

import { z } from 'zod';
import { statusSchema } from '../entitlement/entitlement';
import { favouriteSchema } from '../favourites';
import { bareCode } from './code';

export const CREATE_PATH = '/sync-codes';
export const REDEEM_PATH = '/sync-codes/redeem';
export const CONFIRM_PATH = '/sync-codes/confirm';
export const RETRY_KEY_HEADER = 'Idempotency-Key';

export const CODE_LIFETIME_DAYS = 30;
const MAX_FAVOURITES = 5000;

/** What a code carries: the body of a create, and the answer to a redeem. */
export const transferSchema = z.object({
  status: statusSchema,
  // Counted first, so that an overlong list is refused without being read.
  favourites: z.array(z.unknown()).max(MAX_FAVOURITES).pipe(z.array(favouriteSchema)),
});
export type Transfer = z.infer<typeof transferSchema>;

export const issuedCodeSchema = z.object({ code: z.string(), expiresAt: z.iso.datetime() });
export type IssuedCode = z.infer<typeof issuedCodeSchema>;

export const redeemRequestSchema = z.object({ code: z.string().transform(bareCode) });

export const refusalSchema = z.object({ error: z.enum(['not_found', 'expired', 'limited']) });
export type Refusal = z.infer<typeof refusalSchema>['error'];
