import '@/test/support/admin';

import { runTransaction } from '@/functions/src/store';

test('a transaction that was closed during a read runs again', async () => {
  const closedError = new Error('3 INVALID_ARGUMENT: Transaction is invalid or closed.');
  const update = jest.fn().mockRejectedValueOnce(closedError).mockResolvedValue('committed');

  await expect(runTransaction(update)).resolves.toBe('committed');
});

test('a transaction that throws any other error does not run again', async () => {
  const update = jest.fn().mockRejectedValue(new Error('3 INVALID_ARGUMENT: Invalid field path'));

  await expect(runTransaction(update)).rejects.toThrow('Invalid field path');
  expect(update).toHaveBeenCalledTimes(1);
});
