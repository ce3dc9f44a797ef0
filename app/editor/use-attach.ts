import { useState } from 'react';

import { MAX_ATTACHMENTS } from '@/domain/files/attachment';
import { attachFiles, type AttachResult, listAttachErrors } from '@/lib/drafts/attach-files';
import type { Start } from '@/lib/drafts/edits';
import { mayUseCamera, type Source } from '@/lib/drafts/pick-files';
import { pickRecoverably } from '@/lib/drafts/recover-photos';
import { errorText } from '@/lib/i18n/problem-text';

/** A first pick may exceed `MAX_ATTACHMENTS`, because it can be split into one draft per file. */
const MAX_FIRST_PICK_COUNT = 30;

interface PickOutcome {
  isCancelled?: boolean;
  cameraError?: 'denied' | 'unavailable';
  errorMessages?: string[];
  /** Set if the pick added the first files to a reimbursement draft. */
  firstPickResults?: AttachResult[];
}

export interface Attach extends PickOutcome {
  pickFiles(source: Source): Promise<PickOutcome>;
  /** True while picked files are validated and copied. */
  busy: boolean;
}

export function useAttach(start: Start): Attach {
  const [lastOutcome, setLastOutcome] = useState<PickOutcome>({});
  const [busy, setBusy] = useState(false);

  async function pickAndAttachFiles(source: Source): Promise<PickOutcome> {
    if (source === 'camera' && !(await mayUseCamera())) return { cameraError: 'denied' };
    const { type, attachmentIds } = start.form;
    const isFirstPick = type === 'reimbursement' && !start.sentBack && attachmentIds.length === 0;
    const maxCount = isFirstPick ? MAX_FIRST_PICK_COUNT : MAX_ATTACHMENTS - attachmentIds.length;
    const pickedFiles = await pickRecoverably({ start, source }, maxCount);
    if (pickedFiles.length === 0) return { isCancelled: true };

    setBusy(true);
    const results = await attachFiles(start, pickedFiles);
    return {
      errorMessages: listAttachErrors(results),
      firstPickResults: isFirstPick ? results : undefined,
    };
  }

  async function pickFiles(source: Source): Promise<PickOutcome> {
    setLastOutcome({});
    const outcome = await pickAndAttachFiles(source).catch((error): PickOutcome =>
      source === 'camera' ? { cameraError: 'unavailable' } : { errorMessages: [errorText(error)] },
    );
    setLastOutcome(outcome);
    setBusy(false);
    return outcome;
  }

  return { ...lastOutcome, pickFiles, busy };
}
