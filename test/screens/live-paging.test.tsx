import { randomUUID } from 'node:crypto';

import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import type { PropsWithChildren } from 'react';

import { ServicesContext } from '@/contexts/services';
import { createFields } from '@/dev/client/drafts';
import { approve, reject, reread, seen } from '@/dev/client/requests';
import { paths } from '@/domain/paths';
import { createAwaitingPayoutSpec } from '@/domain/reports/queries';
import type { SubmittedRequest } from '@/domain/requests/request';
import { type ListSpec, PAGE_SIZE, useLivePage } from '@/lib/api/live';
import type { Services } from '@/lib/services';
import { type Company, createCompany } from '@/test/support/company';

async function submitAdvance({ employee }: Company) {
  const id = randomUUID();
  await employee.run('submit', { requestId: id, fields: createFields({ type: 'advance' }) });
  return reread(employee, { id });
}

function renderLivePage({ finance }: Company, spec: ListSpec<SubmittedRequest>) {
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  const services = { app: finance.firestore.app } as Services;
  function Providers({ children }: PropsWithChildren) {
    return (
      <ServicesContext value={services}>
        <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
      </ServicesContext>
    );
  }
  return renderHook(() => useLivePage(spec), { wrapper: Providers });
}

test('a list of 45 has 46 distinct rows if one more is approved while paging', async () => {
  const company = await createCompany();
  const lateRequest = await submitAdvance(company);
  const requests = await Promise.all(Array.from({ length: 45 }, () => submitAdvance(company)));
  await company.manager.run('approveMany', { requests: requests.map(seen) });
  const { result } = renderLivePage(company, createAwaitingPayoutSpec(company.orgId));
  await waitFor(() => expect(result.current.data).toHaveLength(PAGE_SIZE));

  act(() => result.current.loadMore());
  await waitFor(() => expect(result.current.data).toHaveLength(2 * PAGE_SIZE));
  await act(() => approve(company.manager, lateRequest));
  act(() => result.current.loadMore());

  await waitFor(() => expect(result.current.data).toHaveLength(46));
  const expectedIds = [...requests, lateRequest].map(({ id }) => id);
  expect(result.current.data?.map(({ id }) => id).sort()).toEqual(expectedIds.sort());
});

test('a list stays in order as rows are moved, removed and added', async () => {
  const company = await createCompany();
  const moved = await submitAdvance(company);
  const removed = await submitAdvance(company);
  const unchanged = await submitAdvance(company);
  const { result } = renderLivePage(company, {
    path: paths.requests(company.orgId),
    where: [
      ['status', 'in', ['pending', 'approved']],
      ['submitterId', '==', company.employee.id],
    ],
    orderBy: ['updatedAt', 'desc'],
  });
  await waitFor(() => expect(result.current.data).toEqual([unchanged, removed, moved]));

  const approved = await act(() => approve(company.manager, moved));
  await act(() => reject(company.manager, removed));
  const added = await act(() => submitAdvance(company));

  await waitFor(() => expect(result.current.data).toEqual([added, approved, unchanged]));
});
