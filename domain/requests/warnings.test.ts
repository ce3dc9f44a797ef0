import {
  createAttachment,
  createPendingRequest,
  createStep,
  employee,
  manager,
  organization,
} from '@/test/fixtures/domain';

import { rejectRequest, withdrawRequest } from './review';
import { addReceiptWarning } from './warnings';

const existing = createPendingRequest({}, { requestId: 'existing', reference: 'R-444444' });

function createReadAttachment(totalMinor, currency = 'USD') {
  return createAttachment({ reading: { totalMinor, currency } });
}

function createOrganizationWithLimit(limitMinor) {
  const categories = organization.categories.map((category) => ({ ...category, limitMinor }));
  return { ...organization, categories };
}

test('warns of a file that another request has', () => {
  const { warnings } = createPendingRequest(
    { amountMinor: 500 },
    { possibleDuplicates: [existing] },
  );
  expect(warnings).toEqual([{ kind: 'duplicateFile', reference: 'R-444444' }]);
});

test('names the duplicate file of a request that has other files too', () => {
  const attachments = [
    createAttachment({ id: 'hotel', fileName: 'hotel.pdf', sha256: 'other' }),
    createAttachment({ id: 'taxi', fileName: 'taxi.jpg' }),
  ];
  const { warnings } = createPendingRequest(
    { amountMinor: 500, attachmentIds: ['hotel', 'taxi'] },
    { attachments, possibleDuplicates: [existing] },
  );
  expect(warnings).toEqual([
    { kind: 'duplicateFile', reference: 'R-444444', fileNames: ['taxi.jpg'] },
  ]);
});

test('warns of the same submitter, date and amount', () => {
  const attachments = [createAttachment({ sha256: 'other' })];
  const { warnings } = createPendingRequest({}, { attachments, possibleDuplicates: [existing] });
  expect(warnings).toEqual([{ kind: 'duplicateExpense', reference: 'R-444444' }]);
});

test('a withdrawn request has no duplicate keys', () => {
  expect(withdrawRequest(existing, createStep(employee)).request.duplicateKeys).toEqual([]);
});

test('a rejected request has no duplicate keys', () => {
  const objection = { comment: 'No', submitter: employee };
  expect(rejectRequest(existing, objection, createStep(manager)).request.duplicateKeys).toEqual([]);
});

test.each([
  [10_000, []],
  [10_001, [{ kind: 'aboveCategoryLimit', limitMinor: 10_000 }]],
])(
  'with a category limit of 10000, an amount of %d has the warnings %j',
  (amountMinor, expected) => {
    const options = { organization: createOrganizationWithLimit(10_000) };
    expect(createPendingRequest({ amountMinor }, options).warnings).toEqual(expected);
  },
);

test.each([
  [9_999, 'USD', [{ kind: 'aboveReceiptTotal', receiptTotalMinor: 9_999 }]],
  [10_000, 'USD', []],
  [9_999, 'EUR', []],
])(
  'a claim of 10000 USD with a receipt of %d %s has the warnings %j',
  (totalMinor, currency, expected) => {
    const attachments = [createReadAttachment(totalMinor, currency)];
    expect(createPendingRequest({ amountMinor: 10_000 }, { attachments }).warnings).toEqual(
      expected,
    );
  },
);

test('a reading after submission adds the receipt warning once', () => {
  const attachments = [createReadAttachment(500)];
  const updated = addReceiptWarning(existing, attachments);
  expect(updated.warnings).toEqual([{ kind: 'aboveReceiptTotal', receiptTotalMinor: 500 }]);
  expect(addReceiptWarning(updated, attachments)).toBeNull();
});
