import { randomUUID } from 'node:crypto';

import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import type { PropsWithChildren } from 'react';

import { ServicesContext } from '@/contexts/services';
import { createFields } from '@/dev/client/drafts';
import { approve, reread, seen } from '@/dev/client/requests';
import { createAwaitingPayoutSpec } from '@/domain/reports/queries';
import { PAGE_SIZE, useLivePage } from '@/lib/api/live';
import type { Services } from '@/lib/services';
import { type Company, createCompany } from '@/test/support/company';

async function submitAdvance({ employee }: Company) {
  const id = randomUUID();
  await employee.run('submit', { requestId: id, fields: createFields({ type: 'advance' }) });
  return reread(employee, { id });
}

function renderAwaitingPayout({ orgId, finance }: Company) {
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  const services = { app: finance.firestore.app } as Services;
  function Providers({ children }: PropsWithChildren) {
    return (
      <ServicesContext value={services}>
        <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
      </ServicesContext>
    );
  }
  return renderHook(() => useLivePage(createAwaitingPayoutSpec(orgId)), { wrapper: Providers });
}

test('a list of 45 has 46 distinct rows if one more is approved while paging', async () => {
  const company = await createCompany();
  const lateRequest = await submitAdvance(company);
  const requests = await Promise.all(Array.from({ length: 45 }, () => submitAdvance(company)));
  await company.manager.run('approveMany', { requests: requests.map(seen) });
  const { result } = renderAwaitingPayout(company);
  await waitFor(() => expect(result.current.data).toHaveLength(PAGE_SIZE));

  act(() => result.current.loadMore());
  await waitFor(() => expect(result.current.data).toHaveLength(2 * PAGE_SIZE));
  await act(() => approve(company.manager, lateRequest));
  act(() => result.current.loadMore());

  await waitFor(() => expect(result.current.data).toHaveLength(46));
  const expectedIds = [...requests, lateRequest].map(({ id }) => id);
  expect(result.current.data?.map(({ id }) => id).sort()).toEqual(expectedIds.sort());
});
