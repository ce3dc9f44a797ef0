import { useState, type ReactElement } from 'react';

import { PdfPages } from './PdfPages';
import { PdfPassword } from './PdfPassword';
import type { FileViewProps } from './viewing';

export default function PdfView(props: FileViewProps): ReactElement {
  const [locked, setLocked] = useState(false);
  const [password, setPassword] = useState<string>();

  function tryPassword(typed: string): void {
    setPassword(typed);
    setLocked(false);
  }

  return locked ? (
    <PdfPassword rejectedPassword={password} onSubmit={tryPassword} />
  ) : (
    <PdfPages {...props} password={password} onLocked={() => setLocked(true)} />
  );
}
