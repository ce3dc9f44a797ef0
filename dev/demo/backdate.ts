import { randomUUID } from 'node:crypto';
import { dayAt, type Instant } from '@/domain/days';
import { UTC_OFFSET_MINUTES, type Person } from '../client/person';
import { setServerEnvironment } from '../stack/server-environment';

/**
 * Returns a copy of `person` whose commands run at `now`. The callable always uses the server's
 * clock, so the same validation and handlers run in this process instead.
 */
export function backdatePerson(person: Person, now: Instant): Person {
  return {
    ...person,
    async run(name, input) {
      setServerEnvironment(person.stack);
      const { runCommand } = await import('@/functions/src/command');
      return runCommand(name, input, {
        caller: { uid: person.id, email: person.email, authTime: Date.now() / 1000 },
        orgId: person.orgId,
        operationId: randomUUID(),
        utcOffsetMinutes: UTC_OFFSET_MINUTES,
        now,
        today: dayAt(now, UTC_OFFSET_MINUTES),
      });
    },
  };
}
