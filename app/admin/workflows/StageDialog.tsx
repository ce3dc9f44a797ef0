import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormDialog } from '@/components/FormDialog';
import { AmountField } from '@/components/ui/AmountField';
import { Button } from '@/components/ui/Button';
import { ChoicePills } from '@/components/ui/ChoicePills';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { createStageFormSchema, getStageFormValues } from '@/domain/organization/stage-form';
import { APPROVER_MODES, type StageRule } from '@/domain/organization/workflow';
import { submitForm, useCheckedForm } from '@/lib/hooks/use-checked-form';
import { deviceLocale } from '@/lib/locale';
import { useOrganization } from '@/lib/stores/session';

import { StageMembers } from './StageMembers';

export interface StageTask {
  stage: StageRule;
  position: number;
  onDone(stage: StageRule): void;
  onRemove?(): void;
}

export function StageDialog({
  stage,
  position,
  onDone,
  onRemove,
  onClose,
}: StageTask & { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const { currency } = useOrganization();
  const form = useCheckedForm(
    createStageFormSchema(currency, deviceLocale),
    getStageFormValues(stage, currency, deviceLocale),
  );
  const { control } = form;
  const mode = useController({ control, name: 'approverMode' }).field;
  const { field: ids, fieldState } = useController({ control, name: 'approverIds' });

  function applyStage(): Promise<void> {
    return submitForm(form, async (edited) => {
      onDone(edited);
      onClose();
    });
  }

  function removeStage(): void {
    onRemove?.();
    onClose();
  }

  return (
    <FormDialog
      title={t('admin.stage.title', { position })}
      form={form}
      submit={{ label: t('common.done'), onPress: applyStage }}
      onClose={onClose}
    >
      <TextField control={control} name="name" label={t('admin.stage.name')} />
      <AmountField
        control={control}
        name="minimum"
        currency={currency}
        label={t('admin.stage.minimum')}
        hint={t('admin.stage.minimumHint')}
      />
      <Section title={t('admin.stage.reviewedBy')}>
        <ChoicePills
          label={t('admin.stage.reviewedBy')}
          options={APPROVER_MODES.map((value) => ({
            value,
            label: t(`admin.stage.mode.${value}`),
          }))}
          value={mode.value}
          onChange={mode.onChange}
        />
        <Text variant="caption" soft>
          {t(`admin.stage.modeHint.${mode.value}`)}
        </Text>
        {mode.value === 'members' && (
          <>
            {fieldState.error?.message ? (
              <Notice tone="red" message={fieldState.error.message} />
            ) : null}
            <StageMembers ids={ids.value} onChange={ids.onChange} />
          </>
        )}
      </Section>
      {onRemove && (
        <Button variant="danger" label={t('admin.stage.remove')} onPress={removeStage} />
      )}
    </FormDialog>
  );
}
