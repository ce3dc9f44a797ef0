import type { Day, Instant } from './days';
import type { Member } from './organization/member';

/** Who runs a command, and when. Rules take the clock from here, so they stay pure. */
export interface Step {
  actor: Member;
  /** Made by the device and kept across retries, so that a repeat can be recognised. */
  operationId: string;
  now: Instant;
  /** The server's clock in the device's time zone. */
  today: Day;
}
