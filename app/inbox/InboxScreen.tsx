import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/Screen';

export function InboxScreen(): ReactElement {
  return <Screen title="Inbox">{null}</Screen>;
}
