import { renderHook } from '@testing-library/react-native';
import { useState } from 'react';

import { PAGE_SIZE, useFilteredPage } from '@/lib/api/live';

/** A page of an unbounded list whose rows are 0, 1, 2 and so on. */
function useUnboundedPage() {
  const [rowCount, setRowCount] = useState(PAGE_SIZE);
  const data = Array.from({ length: rowCount }, (_, index) => index);
  return { data, hasMore: true, isLoadingMore: false, loadMore: () => setRowCount(rowCount * 2) };
}

function renderFilteredPage(predicate) {
  return renderHook(() => useFilteredPage(useUnboundedPage(), predicate)).result.current;
}

test('a filter that removes a few rows fills the page from the next one', () => {
  const page = renderFilteredPage((row) => row >= 5);
  expect(page.data).toHaveLength(35);
  expect(page.isAutoLoadPaused).toBe(false);
});

test('a filter that removes most rows pauses loading after two pages', () => {
  const page = renderFilteredPage((row) => row % 30 === 0);
  expect(page).toMatchObject({ data: [0, 30], isAutoLoadPaused: true });
});
