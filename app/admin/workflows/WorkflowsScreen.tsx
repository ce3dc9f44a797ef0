import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ChoicePills } from '@/components/ui/ChoicePills';
import { Notice } from '@/components/ui/Notice';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { uncoveredBelow, type Workflow } from '@/domain/organization/workflow';
import { REQUEST_TYPES, type RequestType } from '@/domain/requests/request';
import { useWorkflow } from '@/lib/api/workflows';
import { moneyText } from '@/lib/format';
import { useGoBack } from '@/lib/hooks/use-go-back';
import { useLeaveGuard } from '@/lib/hooks/use-leave-guard';
import { confirmDiscard } from '@/lib/stores/confirm';
import { useOrganization } from '@/lib/stores/session';

import { AmountTrial } from './AmountTrial';
import { StageList } from './StageList';
import { useWorkflowEdits } from './use-workflow-edits';

type Props = StaticScreenProps<{ type?: RequestType } | undefined>;

export function WorkflowsScreen({ route }: Props): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const type = route.params?.type === 'advance' ? 'advance' : 'reimbursement';
  const query = useWorkflow(type);

  if (query.data && !query.error) return <WorkflowEditor key={type} workflow={query.data} />;
  return (
    <Screen title={t('admin.workflows.title')} onBack={goBack}>
      <TypeSwitch value={type} unsaved={false} />
      <QueryState query={query}>{() => null}</QueryState>
    </Screen>
  );
}

function WorkflowEditor({ workflow }: { workflow: Workflow }): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { currency } = useOrganization();
  const { stages, unsaved, overtaken, change, discard, save, busy, failure } =
    useWorkflowEdits(workflow);
  const threshold = uncoveredBelow(stages);
  useLeaveGuard(unsaved);

  return (
    <Screen
      title={t('admin.workflows.title')}
      subtitle={t(unsaved ? 'admin.workflows.versionEdited' : 'admin.workflows.version', {
        version: workflow.version,
      })}
      onBack={goBack}
      footer={
        overtaken ? (
          <>
            <Notice tone="red" message={t('problems.workflowChanged')} />
            <Button variant="outline" label={t('admin.workflows.takeTheirs')} onPress={discard} />
          </>
        ) : (
          <>
            {failure !== undefined && <Notice tone="red" message={failure} />}
            <Button
              label={t('admin.workflows.save')}
              disabled={!unsaved}
              busy={busy}
              onPress={save}
            />
          </>
        )
      }
    >
      <TypeSwitch value={workflow.requestType} unsaved={unsaved} />
      <StageList stages={stages} onChange={change} />
      {threshold !== null && (
        <Notice
          tone="orange"
          message={t('admin.workflows.uncovered', { amount: moneyText(threshold, currency) })}
        />
      )}
      <AmountTrial stages={stages} />
      <Notice message={t('admin.workflows.inFlight')} />
    </Screen>
  );
}

function TypeSwitch({ value, unsaved }: { value: RequestType; unsaved: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  async function show(type: RequestType): Promise<void> {
    if (type === value || (unsaved && !(await confirmDiscard()))) return;
    navigation.navigate('Workflows', { type });
  }

  return (
    <ChoicePills
      label={t('admin.workflows.type')}
      options={REQUEST_TYPES.map((type) => ({ value: type, label: t(`terms.type.${type}`) }))}
      value={value}
      onChange={show}
    />
  );
}
