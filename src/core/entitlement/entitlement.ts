import { z } from 'zod';

export const statusSchema = z.enum(['free', 'free_forever']);
export type Status = z.infer<typeof statusSchema>;

export const STATUS_NAMES: Record<Status, string> = { free: 'Free', free_forever: 'Free forever' };

/** Reads what was stored. Damage to the date or the source never costs the status. */
export const entitlementSchema = z.object({
  status: statusSchema,
  grantedAt: z.iso.datetime().optional().catch(undefined),
  source: z.enum(['install', 'sync_code']).catch('install'),
});
export type Entitlement = z.infer<typeof entitlementSchema>;

/** There is no way to take the status away, and granting it again changes nothing. */
export interface EntitlementStore {
  get(): Entitlement;
  grant(source: Entitlement['source']): void;
}
