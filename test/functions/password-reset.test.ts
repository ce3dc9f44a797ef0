import { signInWithEmailAndPassword } from 'firebase/auth';
import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';

import type { Person } from '@/dev/client/person';
import { MAX_RESET_ATTEMPTS, MAX_RESET_CODES_PER_DAY } from '@/domain/accounts/reset';
import { HOUR_MS } from '@/domain/days';

import { adminDb } from '../support/admin';
import { createAdmin, createPerson, newEmail } from '../support/company';
import { mailTo } from '../support/mail';
import { readResetCode } from '../support/mailed-codes';

const NEW_PASSWORD = 'a-new-password';

async function requestCode(person: Person): Promise<string> {
  await person.call('requestResetCode', { email: person.email });
  return readResetCode(person.email);
}

function confirmReset(person: Person, code: string, newPassword = NEW_PASSWORD): Promise<null> {
  return person.call('confirmReset', { email: person.email, code, newPassword });
}

function getWrongCode(code: string): string {
  return code === '00000000' ? '11111111' : '00000000';
}

async function readStoredCode({ id }: Person): Promise<QueryDocumentSnapshot> {
  const [snapshot] = (await adminDb.collection('resetCodes').where('uid', '==', id).get()).docs;
  if (!snapshot) throw new Error(`No resetCodes document has uid ${id}`);
  return snapshot;
}

/** Rewrites both rate limits as if `count` codes had been requested an hour ago. */
async function backdateRequests(person: Person, count: number): Promise<void> {
  const { id } = await readStoredCode(person);
  const uses = [{ at: Date.now() - HOUR_MS, count }];
  await adminDb.doc(`rateLimits/resetResends-${id}`).update({ uses });
  await adminDb.doc(`rateLimits/resetCodes-${id}`).update({ uses });
}

describe('for a registered address', () => {
  let person: Person;
  let code: string;

  beforeEach(async () => {
    person = await createAdmin();
    code = await requestCode(person);
  });

  test('the mailed code replaces the password', async () => {
    const { auth, email, password } = person;
    await confirmReset(person, code);
    await expect(signInWithEmailAndPassword(auth, email, password)).rejects.toThrow('auth/');
    expect((await signInWithEmailAndPassword(auth, email, NEW_PASSWORD)).user.uid).toBe(person.id);
  });

  test('a reset rejects a token issued before it', async () => {
    await confirmReset(person, code);
    await expect(person.run('setDisplayName', { displayName: 'A' })).rejects.toThrow('signedOut');
  });

  test('a token issued immediately after a reset is accepted', async () => {
    await confirmReset(person, code);
    await signInWithEmailAndPassword(person.auth, person.email, NEW_PASSWORD);
    await expect(person.run('setDisplayName', { displayName: 'A' })).resolves.toBeNull();
  });

  test('the stored document contains neither the code nor the address', async () => {
    const snapshot = await readStoredCode(person);
    const json = JSON.stringify([snapshot.id, snapshot.data()]);
    expect(json).not.toContain(code);
    expect(json).not.toContain(person.email);
  });

  test('a code is single-use', async () => {
    await confirmReset(person, code);
    await expect(confirmReset(person, code)).rejects.toThrow('resetCodeExpired');
  });

  test('an expired code is rejected', async () => {
    await (await readStoredCode(person)).ref.update({ expiresAt: new Date(Date.now() - 1) });
    await expect(confirmReset(person, code)).rejects.toThrow('resetCodeExpired');
  });

  test('a weak password does not consume the code', async () => {
    await expect(confirmReset(person, code, 'short')).rejects.toThrow('passwordTooShort');
    await expect(confirmReset(person, code)).resolves.toBeNull();
  });

  async function failAttempts(attemptCount: number): Promise<void> {
    for (let attempt = 0; attempt < attemptCount; attempt += 1) {
      await expect(confirmReset(person, getWrongCode(code))).rejects.toThrow('resetCodeWrong');
    }
  }

  test('the correct code is accepted on the fifth attempt', async () => {
    await failAttempts(MAX_RESET_ATTEMPTS - 1);
    await expect(confirmReset(person, code)).resolves.toBeNull();
  });

  test('the correct code is rejected after five failed attempts', async () => {
    await failAttempts(MAX_RESET_ATTEMPTS);
    await expect(confirmReset(person, code)).rejects.toThrow('resetCodeLocked');
  });

  test('a second request within a minute is rejected', async () => {
    await expect(requestCode(person)).rejects.toThrow('resetTooSoon');
  });

  test('an eleventh request within a day is rejected', async () => {
    await backdateRequests(person, MAX_RESET_CODES_PER_DAY);
    await expect(requestCode(person)).rejects.toThrow('resetTooOften');
  });

  test('a new code invalidates the previous one', async () => {
    await backdateRequests(person, 1);
    const newCode = await requestCode(person);
    await expect(confirmReset(person, code)).rejects.toThrow('resetCodeWrong');
    await expect(confirmReset(person, newCode)).resolves.toBeNull();
  });
});

describe('for an unregistered address', () => {
  let caller: Person;
  let response: unknown;

  beforeAll(async () => {
    caller = { ...(await createPerson()), email: newEmail() };
    response = await caller.call('requestResetCode', { email: caller.email });
  });

  test('the request succeeds without sending mail', async () => {
    expect(response).toBeNull();
    expect(await mailTo(caller.email)).toEqual([]);
  });

  test('the resend limit applies', async () => {
    await expect(requestCode(caller)).rejects.toThrow('resetTooSoon');
  });

  test('a code is reported as wrong', async () => {
    await expect(confirmReset(caller, '12345678')).rejects.toThrow('resetCodeWrong');
  });
});
