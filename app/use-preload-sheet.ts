import { useEffect } from 'react';

import { loadSheet } from '@/components/ui/Sheet';
import { holds } from '@/domain/organization/member';

import { asMember } from './access';

// Keeps the download from competing with the first screen's render and listeners.
const PRELOAD_DELAY_MS = 1500;

const useCanPay = asMember((member) => holds(member, 'finance'));

/** Downloads the payout sheet's libraries for the members who can open it. */
export function usePreloadSheet(): void {
  const canPay = useCanPay();

  useEffect(() => {
    if (!canPay) return;
    // A failed download is repeated when the sheet is opened.
    const timer = setTimeout(() => loadSheet().catch(() => undefined), PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, [canPay]);
}
