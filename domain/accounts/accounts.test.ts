import { emailSchema } from './credentials';
import { findCurrencies } from './currency-search';
import { resetSchema } from './reset';

test('normalizes the case and whitespace of an email', () => {
  expect(emailSchema.parse(' Dana@Acme.TEST\u200B ')).toBe('dana@acme.test');
});

test.each(['dana', 'dana@acme', 'a@acme.test,b@acme.test', 'a@acme.test\r\nBcc: b@acme.test'])(
  'rejects the email %j',
  (input) => {
    expect(emailSchema.safeParse(input).success).toBe(false);
  },
);

test.each(['01234567', ' 0123 4567\n', 'Code: 0123-4567', '٠١٢٣٤٥٦٧'])(
  'parses %j as the reset code 01234567',
  (input) => {
    expect(resetSchema.shape.code.parse(input)).toBe('01234567');
  },
);

test.each(['inr', 'indian rup'])('lists INR first for the search %j', (search) => {
  expect(findCurrencies(search, 'USD')[0]?.code).toBe('INR');
});

test('lists the suggested currency first for an empty search', () => {
  expect(findCurrencies('', 'JPY')[0]?.code).toBe('JPY');
});
