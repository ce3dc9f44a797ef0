import { inviteCodeSchema } from './invite';

test.each(['ABCD2345', 'abcd-2345', ' AB CD–23 45 ', 'https://expenses.acme.test/join/ABCD2345'])(
  'parses %j as the invite code ABCD2345',
  (input) => {
    expect(inviteCodeSchema.parse(input)).toBe('ABCD2345');
  },
);

test.each(['', 'ABCD234', 'ABCD23456', 'ABCD234O'])('rejects the invite code %j', (input) => {
  expect(inviteCodeSchema.safeParse(input).success).toBe(false);
});
