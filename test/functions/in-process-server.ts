import './isolated-project';

import { randomUUID } from 'node:crypto';

import type { CallableRequest } from 'firebase-functions/https';

import { type Person, UTC_OFFSET_MINUTES } from '@/dev/client/person';
import type { CommandResult, Envelope } from '@/domain/commands';
import { command } from '@/functions/src/command';
import { deleteDocuments } from '@/functions/src/delete-documents';
import { outbox } from '@/functions/src/mail/outbox';
import { collection } from '@/functions/src/store';

import { newEmail } from '../support/company';

/** A user whose commands run in the test process, on the project from `isolated-project`. */
export type InProcessUser = Pick<Person, 'id' | 'email' | 'orgId' | 'run'>;

export function createInProcessUser(): InProcessUser {
  const user: InProcessUser = {
    id: randomUUID(),
    email: newEmail(),
    orgId: '',
    async run(name, input) {
      const data: Envelope = {
        name,
        input,
        orgId: user.orgId || null,
        operationId: randomUUID(),
        utcOffsetMinutes: UTC_OFFSET_MINUTES,
      };
      const token = { uid: user.id, email: user.email, auth_time: Math.floor(Date.now() / 1000) };
      const result = await command.run({ data, auth: { token } } as CallableRequest);
      user.orgId = (result as { orgId?: string } | undefined)?.orgId ?? user.orgId;
      return result as CommandResult<typeof name>;
    },
  };
  return user;
}

export async function createInProcessAdmin(): Promise<InProcessUser> {
  const admin = createInProcessUser();
  await admin.run('createOrganization', {
    name: 'Acme',
    currency: 'USD',
    displayName: 'Ada Novak',
  });
  return admin;
}

export async function listQueuedMailIds(): Promise<string[]> {
  return (await collection(outbox).select().get()).docs.map(({ id }) => id);
}

export function clearOutbox(): Promise<void> {
  return deleteDocuments(collection(outbox));
}
