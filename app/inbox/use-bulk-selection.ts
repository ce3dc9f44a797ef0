import { useState } from 'react';

import { MAX_BULK_SIZE } from '@/domain/requests/commands';
import type { SubmittedRequest } from '@/domain/requests/request';
import type { ResizablePage } from '@/lib/api/live';
import { useHardwareBack } from '@/lib/hooks/use-hardware-back';

export interface BulkSelection {
  isActive: boolean;
  /** The checked requests, in list order. */
  requests: SubmittedRequest[];
  sumMinor: number;
  uncheckedWarningCount: number;
  /** True while the rows beyond the first page are loading. */
  isLoading: boolean;
  /** True if `checkAll` would add at least one request. */
  canCheckMore: boolean;
  isChecked(request: SubmittedRequest): boolean;
  setChecked(request: SubmittedRequest, checked: boolean): void;
  /** Checks the oldest requests without a warning, up to `MAX_BULK_SIZE` in total. */
  checkAll(): void;
  uncheckAll(): void;
  startSelecting(): void;
  stopSelecting(): void;
}

export function useBulkSelection(inbox: ResizablePage<SubmittedRequest>): BulkSelection {
  const [isActive, setIsActive] = useState(false);
  const [checkedKeys, setCheckedKeys] = useState<string[]>([]);

  function isChecked(request: SubmittedRequest): boolean {
    return checkedKeys.includes(getSelectionKey(request));
  }

  function setChecked(request: SubmittedRequest, checked: boolean): void {
    const key = getSelectionKey(request);
    setCheckedKeys((keys) => (checked ? [...keys, key] : keys.filter((other) => other !== key)));
  }

  function startSelecting(): void {
    inbox.loadUpTo(MAX_BULK_SIZE);
    setIsActive(true);
  }

  function stopSelecting(): void {
    setIsActive(false);
    setCheckedKeys([]);
  }

  useHardwareBack(isActive, stopSelecting);

  const rows = inbox.data ?? [];
  const requests = rows.filter(isChecked);
  const uncheckedRows = rows.filter((request) => !isChecked(request));
  const addableKeys = uncheckedRows
    .filter((request) => !hasWarning(request))
    .slice(0, Math.max(0, MAX_BULK_SIZE - requests.length))
    .map(getSelectionKey);

  return {
    isActive,
    requests,
    sumMinor: requests.reduce((sum, { amountMinor }) => sum + amountMinor, 0),
    uncheckedWarningCount: uncheckedRows.filter(hasWarning).length,
    isLoading: inbox.isLoadingMore,
    canCheckMore: addableKeys.length > 0,
    isChecked,
    setChecked,
    checkAll: () => setCheckedKeys([...checkedKeys, ...addableKeys]),
    uncheckAll: () => setCheckedKeys([]),
    startSelecting,
    stopSelecting,
  };
}

export function hasWarning({ warnings }: SubmittedRequest): boolean {
  return warnings.length > 0;
}

/** A new revision or a new warning changes the key, which unchecks the request. */
function getSelectionKey({ id, revision, warnings }: SubmittedRequest): string {
  return `${id} ${revision} ${warnings.length}`;
}
