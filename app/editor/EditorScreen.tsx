import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/Screen';

export function EditorScreen(_props: StaticScreenProps<{ requestId: string }>): ReactElement {
  return <Screen title="Editor">{null}</Screen>;
}
