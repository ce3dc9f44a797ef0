/** Which organization a login belongs to. */
export interface Account {
  id: string;
  orgId: string | null;
  /** Copied to each membership: see `Member.signInsValidFrom`. */
  signInsValidFrom: number;
}
