import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { rulesOf, sameRules, type StageRule, type Workflow } from '@/domain/organization/workflow';
import { useCommand } from '@/lib/api/commands';
import { errorText } from '@/lib/i18n/problem-text';
import { toast } from '@/lib/stores/toast';

interface Edit {
  /** The version that the edit started from. */
  version: number;
  stages: StageRule[];
  failure?: string;
}

interface WorkflowEdits {
  stages: StageRule[];
  unsaved: boolean;
  /** Another admin has saved since this edit began. */
  overtaken: boolean;
  change(stages: StageRule[]): void;
  discard(): void;
  save(): Promise<void>;
  busy: boolean;
  failure: string | undefined;
}

/** Follows the live workflow until it is edited, and again once the edit is saved or dropped. */
export function useWorkflowEdits(workflow: Workflow): WorkflowEdits {
  const { t } = useTranslation();
  const { run, busy } = useCommand('saveWorkflow');
  const [edit, setEdit] = useState<Edit | null>(null);

  const live: Edit = { version: workflow.version, stages: rulesOf(workflow) };
  const unsaved = edit !== null && !sameRules(edit.stages, live.stages);
  const { version, stages, failure } = unsaved ? edit : live;

  async function save(): Promise<void> {
    try {
      await run({ requestType: workflow.requestType, version, stages });
      // What was changed while it saved is kept, as an edit of the new version.
      setEdit((latest) =>
        latest && latest !== edit ? { stages: latest.stages, version: version + 1 } : null,
      );
      toast(t('admin.workflows.saved'));
    } catch (error) {
      const text = errorText(error);
      setEdit((latest) => latest && { ...latest, failure: text });
    }
  }

  return {
    stages,
    unsaved,
    overtaken: version < live.version && !busy,
    change: (next) => setEdit(sameRules(next, live.stages) ? null : { version, stages: next }),
    discard: () => setEdit(null),
    save,
    busy,
    failure,
  };
}
