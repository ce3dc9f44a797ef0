import { MINUTE_MS } from '../days';

/** Which organization a login belongs to. */
export interface Account {
  id: string;
  orgId: string | null;
  /** Every organization ever joined. `deleteAccount` removes personal data from each. */
  orgIds: string[];
  /** Copied to each membership: see `Member.signInsValidFrom`. */
  signInsValidFrom: number;
}

/** The maximum age of the token's `auth_time` that `deleteAccount` accepts. */
export const MAX_SIGN_IN_AGE_MS = 5 * MINUTE_MS;

export function createAccount(id: string): Account {
  return { id, orgId: null, orgIds: [], signInsValidFrom: 0 };
}
