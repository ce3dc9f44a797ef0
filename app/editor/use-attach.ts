import { useState } from 'react';

import { MAX_ATTACHMENTS } from '@/domain/files/attachment';
import { attachFiles } from '@/lib/drafts/attach-files';
import type { Start } from '@/lib/drafts/edits';
import { mayUseCamera, type Source } from '@/lib/drafts/pick-files';
import { pickRecoverably } from '@/lib/drafts/recover-photos';
import { errorText } from '@/lib/i18n/problem-text';

/** What went wrong with the last pick. */
interface Trouble {
  camera?: 'denied' | 'unavailable';
  refusals?: string[];
}

export interface Attach extends Trouble {
  from(source: Source): Promise<void>;
  /** Picked files are being checked and copied. */
  busy: boolean;
}

export function useAttach(start: Start): Attach {
  const [trouble, setTrouble] = useState<Trouble>({});
  const [busy, setBusy] = useState(false);

  async function pickAndAttach(source: Source): Promise<Trouble> {
    if (source === 'camera' && !(await mayUseCamera())) return { camera: 'denied' };
    const room = MAX_ATTACHMENTS - start.form.attachmentIds.length;
    const picked = await pickRecoverably({ start, source }, room);
    setBusy(true);
    return { refusals: await attachFiles(start, picked) };
  }

  async function from(source: Source): Promise<void> {
    const failure = (error: unknown): Trouble =>
      source === 'camera' ? { camera: 'unavailable' } : { refusals: [errorText(error)] };
    setTrouble({});
    setTrouble(await pickAndAttach(source).catch(failure));
    setBusy(false);
  }

  return { ...trouble, from, busy };
}
