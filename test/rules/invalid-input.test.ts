import { randomUUID } from 'node:crypto';

import { newEmail } from '@/test/support/company';
import { ACCEPTED, getOutcome } from '@/test/support/outcome';

import { type InvalidPayload, mutatePayload, RANDOM_PAYLOADS } from './support/invalid-payloads';
import { createRequestFixture, type RequestFixture } from './support/requests';
import { readUpdateTimes } from './support/update-times';
import { COMMAND_NAMES, getCommandRow } from './table/access-table';

let fixture: RequestFixture;
beforeAll(async () => {
  fixture = await createRequestFixture();
});

async function expectRefusedWithoutWrites(
  payloads: InvalidPayload[],
  sendPayload: (payload: never) => Promise<unknown>,
): Promise<void> {
  const expectedUpdateTimes = await readUpdateTimes(fixture);
  const failures: string[] = [];
  for (const { description, payload } of [...payloads, ...RANDOM_PAYLOADS]) {
    try {
      const outcome = await getOutcome(sendPayload(payload as never));
      if (outcome === ACCEPTED) failures.push(`${description}: accepted`);
    } catch (error) {
      failures.push(`${description}: ${String(error)}`);
    }
  }
  expect(failures).toEqual([]);
  expect(await readUpdateTimes(fixture)).toEqual(expectedUpdateTimes);
}

test.each(COMMAND_NAMES)('%s refuses invalid input', async (name) => {
  const { allowed, createInput } = getCommandRow(name);
  const payloads = mutatePayload(await createInput(fixture));

  await expectRefusedWithoutWrites(payloads, (payload) => fixture[allowed[0]].run(name, payload));
});

test('command refuses an invalid envelope', async () => {
  const envelope = {
    name: 'renameOrganization',
    input: { name: 'Acme Holdings' },
    orgId: fixture.orgId,
    operationId: randomUUID(),
    utcOffsetMinutes: 0,
  };

  await expectRefusedWithoutWrites(mutatePayload(envelope, 'envelope'), (payload) =>
    fixture.admin.call('command', payload),
  );
});

test.each(['constructor', '__proto__'])('"%s" is not a command name', async (name) => {
  await expect(fixture.admin.run(name as never, {} as never)).rejects.toThrow('invalidInput');
});

test('readReceipt refuses invalid input', async () => {
  const input = {
    storagePath: fixture.draftFile.storagePath,
    locale: 'en-US',
    utcOffsetMinutes: 0,
  };

  await expectRefusedWithoutWrites(mutatePayload(input), (payload) =>
    fixture.owner.call('readReceipt', payload),
  );
});

test.each([
  ['requestResetCode', { email: newEmail() }],
  ['confirmReset', { email: newEmail(), code: '12345678', newPassword: 'a-new-password' }],
])('%s refuses invalid input', async (functionName, input) => {
  await expectRefusedWithoutWrites(mutatePayload(input), (payload) =>
    fixture.signedOut.call(functionName, payload),
  );
});
