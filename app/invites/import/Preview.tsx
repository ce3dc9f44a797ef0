import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChoicePills } from '@/components/ui/ChoicePills';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { column, space } from '@/constants/layout';
import { listInvitees, type PlannedRow } from '@/domain/invites/plan-import';
import { useHardwareBack } from '@/lib/hooks/use-hardware-back';

import { PlannedRowCard } from './PlannedRowCard';
import { SendBar } from './SendBar';

export interface Plan {
  rows: PlannedRow[];
  ignoredHeadings: string[];
  remainingMailCount: number;
}

const FILTERS = ['all', 'problem', 'invite', 'renew', 'unchanged'] as const;
type Filter = (typeof FILTERS)[number];

interface Props extends Plan {
  onBack(): void;
  onDone(): void;
}

export function Preview({
  rows,
  ignoredHeadings,
  remainingMailCount,
  onBack,
  onDone,
}: Props): ReactElement {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<Filter>('all');
  useHardwareBack(true, onBack);
  const filterRows = (value: Filter): PlannedRow[] =>
    rows.filter(({ outcome }) => value === 'all' || outcome === value);
  const problemCount = filterRows('problem').length;
  const invitees = listInvitees(rows);
  const options = FILTERS.flatMap((value) => {
    const total = filterRows(value).length;
    return total > 0 ? { value, label: t(`invites.import.filter.${value}`, { total }) } : [];
  });

  return (
    <Screen
      title={t('invites.import.preview')}
      subtitle={t('invites.import.title')}
      onBack={onBack}
      scroll={false}
      footer={
        <SendBar invitees={invitees} remainingMailCount={remainingMailCount} onDone={onDone} />
      }
    >
      <FlashList
        tabIndex={0}
        data={filterRows(filter)}
        keyExtractor={({ row }) => String(row.number)}
        renderItem={({ item }) => (
          <View style={styles.block}>
            <PlannedRowCard planned={item} />
          </View>
        )}
        ListHeaderComponent={
          <View style={[styles.block, styles.header]}>
            {problemCount > 0 && (
              <Notice
                tone="orange"
                message={t('invites.import.problems', { count: problemCount })}
              />
            )}
            {ignoredHeadings.length > 0 && (
              <Notice
                message={t('invites.import.ignored', { headings: ignoredHeadings.join(', ') })}
              />
            )}
            <ChoicePills<Filter>
              label={t('invites.import.show')}
              options={options}
              value={filter}
              onChange={setFilter}
            />
          </View>
        }
        maintainVisibleContentPosition={{ disabled: true }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  block: { ...column, paddingHorizontal: space.lg, paddingBottom: space.md },
  header: { gap: space.md, paddingTop: space.lg },
});
