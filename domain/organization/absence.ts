import * as z from 'zod';

import { type Day, dayOrNull, getEndOfDay, type Instant } from '../days';
import { idSchema } from '../ids';
import { because, refuse } from '../problems';
import { isReviewer, type Member } from './member';

/** A period in which a delegate can review on a member's behalf. The app calls it "Away". */
export interface Absence {
  delegateId: string;
  /** The last day, inclusive. */
  until: Day;
  /** The end of `until` in the time zone of the device that set it. */
  endsAt: Instant;
}

export const absenceInputSchema = z.strictObject({
  delegateId: z
    .string()
    .refine((id) => idSchema.safeParse(id).success, because('delegateIneligible')),
  until: z.string().refine((day) => dayOrNull(day) !== null, because('dateMissing')),
});

export function getActiveAbsence({ absence }: Member, now: Instant): Absence | null {
  return absence && now < absence.endsAt ? absence : null;
}

export function isSameAbsence(left: Absence | null, right: Absence | null): boolean {
  return left?.delegateId === right?.delegateId && left?.endsAt === right?.endsAt;
}

export function isValidDelegate(member: Member, delegate: Member): boolean {
  return delegate.id !== member.id && isReviewer(delegate);
}

export function createAbsence(
  member: Member,
  { delegate, until }: { delegate: Member; until: Day },
  clock: { today: Day; utcOffsetMinutes: number },
): Absence {
  if (!isReviewer(member)) refuse('notAllowed');
  if (!isValidDelegate(member, delegate)) refuse('delegateIneligible', { field: 'delegateId' });
  if (until < clock.today) refuse('dateInPast', { field: 'until' });
  return { delegateId: delegate.id, until, endsAt: getEndOfDay(until, clock.utcOffsetMinutes) };
}
