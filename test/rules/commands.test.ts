import { randomUUID } from 'node:crypto';

import { getOutcome, listBulkFailures } from '@/test/support/outcome';

import { ALL_ACTORS } from './support/actors';
import { createFixture, type Fixture } from './support/fixture';
import { readUpdateTimes } from './support/update-times';
import { COMMAND_NAMES, getCommandRow } from './table/access-table';

const ACCESS_REFUSAL =
  /^(signedOut|passwordNeeded|notMember|deactivated|notAllowed|notFound|alreadyMember)$/;

let sharedFixture: Fixture;
beforeAll(async () => {
  sharedFixture = await createFixture();
});

describe.each(COMMAND_NAMES)('%s', (name) => {
  test('refuses every actor outside its row, without writing', async () => {
    const { allowed, createInput } = getCommandRow(name);
    const input = (await createInput(sharedFixture)) as never;
    const expectedUpdateTimes = await readUpdateTimes(sharedFixture);

    for (const actor of ALL_ACTORS.filter((candidate) => !allowed.includes(candidate))) {
      const outcome = await getOutcome(sharedFixture[actor].run(name, input));
      expect({ actor, outcome }).toEqual({ actor, outcome: expect.stringMatching(ACCESS_REFUSAL) });
    }
    expect(await readUpdateTimes(sharedFixture)).toEqual(expectedUpdateTimes);
  });

  test('runs once for each actor in its row, even if they retry it', async () => {
    const { allowed, createInput, changesMembership } = getCommandRow(name);
    const fixture = changesMembership ? await createFixture() : sharedFixture;

    for (const actor of allowed) {
      const input = (await createInput(fixture)) as never;
      const envelope = { orgId: fixture.orgId, operationId: randomUUID() };
      const result = await fixture[actor].run(name, input, envelope);
      expect(listBulkFailures(result)).toEqual([]);
      const expectedUpdateTimes = await readUpdateTimes(fixture);

      expect(await fixture[actor].run(name, input, envelope)).toEqual(result);
      expect(await readUpdateTimes(fixture)).toEqual(expectedUpdateTimes);
    }
  });
});
