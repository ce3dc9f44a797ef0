import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Section } from '@/components/ui/Section';
import { MAX_STAGES, type StageRule } from '@/domain/organization/workflow';

import { StageCard } from './StageCard';
import { StageDialog, type StageTask } from './StageDialog';

const NEW_STAGE: StageRule = {
  name: '',
  approverMode: 'members',
  approverIds: [],
  minAmountMinor: null,
};

interface Props {
  stages: StageRule[];
  onChange(stages: StageRule[]): void;
}

export function StageList({ stages, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  // A task keeps the list as it was when its dialog opened. If another admin saves meanwhile, the
  // result is a conflict, not a change to whichever stage took its place.
  const [task, setTask] = useState<StageTask | null>(null);

  function without(index: number): StageRule[] {
    return stages.filter((_, other) => other !== index);
  }

  function place(stage: StageRule, from: number, to: number): void {
    const others = without(from);
    onChange([...others.slice(0, to), stage, ...others.slice(to)]);
  }

  function edit(stage: StageRule, index: number): void {
    const removable = stages.length > 1 && index < stages.length;
    setTask({
      stage,
      position: index + 1,
      onDone: (edited) => place(edited, index, index),
      onRemove: removable ? () => onChange(without(index)) : undefined,
    });
  }

  return (
    <Section title={t('admin.workflows.stages', { count: stages.length, max: MAX_STAGES })}>
      {stages.map((stage, index) => (
        <StageCard
          key={index}
          stage={stage}
          position={index + 1}
          total={stages.length}
          onMove={(by) => place(stage, index, index + by)}
          onEdit={() => edit(stage, index)}
        />
      ))}
      {stages.length < MAX_STAGES && (
        <Button
          variant="outline"
          icon={Plus}
          label={t('admin.stage.add')}
          onPress={() => edit(NEW_STAGE, stages.length)}
        />
      )}
      {task && <StageDialog {...task} onClose={() => setTask(null)} />}
    </Section>
  );
}
