import { today } from '@/dev/client/drafts';
import { seen } from '@/dev/client/requests';
import { paths } from '@/domain/paths';
import type { PayoutDetails } from '@/domain/requests/payment';
import { getMonthBucket, memberBucket, ORGANIZATION_BUCKET } from '@/domain/totals';

import { FINANCE_AND_ADMIN, REQUEST_READERS } from '../support/actors';
import { createApprovedRequest, createPaidRequest } from '../support/requests';
import type { TableSection } from './row';

const DETAILS: PayoutDetails = { paidOn: today(), method: 'cash', reference: 'Till 2' };
const MONTH_BUCKET = getMonthBucket('2026-01');

export const PAYOUT_ROWS: TableSection = {
  collections: [
    {
      collectionId: 'payouts',
      getPath: ({ orgId, paid }) => `${paths.payouts(orgId)}/${paid.id}`,
      get: REQUEST_READERS,
      list: FINANCE_AND_ADMIN,
    },
    {
      collectionId: 'totals',
      variant: 'of the organization',
      getPath: ({ orgId }) => `${paths.totals(orgId)}/${ORGANIZATION_BUCKET}-0`,
      sampleData: { bucket: ORGANIZATION_BUCKET },
      get: FINANCE_AND_ADMIN,
      list: FINANCE_AND_ADMIN,
    },
    {
      collectionId: 'totals',
      variant: 'of a month',
      getPath: ({ orgId }) => `${paths.totals(orgId)}/${MONTH_BUCKET}-0`,
      sampleData: { bucket: MONTH_BUCKET },
      get: FINANCE_AND_ADMIN,
      list: FINANCE_AND_ADMIN,
    },
    {
      collectionId: 'totals',
      variant: 'of a member',
      getPath: ({ orgId, owner }) => `${paths.totals(orgId)}/${memberBucket(owner.id)}-0`,
      get: ['owner', ...FINANCE_AND_ADMIN],
      list: FINANCE_AND_ADMIN,
    },
  ],
  commands: {
    pay: {
      allowed: ['finance'],
      async createInput(fixture) {
        const advance = await createPaidRequest(fixture, 'advance');
        const request = await createApprovedRequest(fixture, 'reimbursement');
        const { amountMinor } = request;
        const offset = { advanceId: advance.id, amountMinor };
        return { ...seen(request), payment: { ...DETAILS, amountMinor, offset } };
      },
    },
    payMany: {
      allowed: ['finance'],
      async createInput(fixture) {
        const request = await createApprovedRequest(fixture);
        const item = { ...seen(request), amountMinor: request.amountMinor, offset: null };
        return { requests: [item], details: DETAILS };
      },
    },
    recordReturn: {
      allowed: ['finance'],
      createInput: async (fixture) => ({
        ...seen(await createPaidRequest(fixture, 'advance')),
        advanceReturn: { amountMinor: 2500, returnedOn: today() },
        comment: 'Unspent',
      }),
    },
    exportCsvPage: {
      allowed: FINANCE_AND_ADMIN,
      createInput: () => ({
        source: { kind: 'payouts', period: { from: '2026-01', to: '2026-06' } },
        cursor: null,
      }),
    },
    correctPayout: {
      allowed: ['finance'],
      createInput: async (fixture) => ({
        ...seen(await createPaidRequest(fixture)),
        details: DETAILS,
        comment: 'Paid in cash',
      }),
    },
  },
};
