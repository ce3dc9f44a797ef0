import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Titles } from '@/components/ui/Titles';
import { space } from '@/constants/layout';
import type { StageRule } from '@/domain/organization/workflow';
import { useMembersById } from '@/lib/api/members';
import { moneyText } from '@/lib/format';
import { useOrganization } from '@/lib/stores/session';

import { PromotionNotice } from '../PromotionNotice';
import { formatNames } from '../format-names';

interface Props {
  stage: StageRule;
  /** Counted from 1. */
  position: number;
  total: number;
  onMove(by: -1 | 1): void;
  onEdit(): void;
}

export function StageCard({ stage, position, total, onMove, onEdit }: Props): ReactElement {
  const { t } = useTranslation();
  const { currency } = useOrganization();
  const { name, approverMode, approverIds, minAmountMinor } = stage;
  const named = useMembersById(approverIds).data ?? [];
  const inactiveApprovers = named.filter(({ active }) => !active);

  const members =
    named.length === 1
      ? formatNames(named)
      : t('admin.stage.members', { count: approverIds.length });
  const who = approverMode === 'manager' ? t('admin.stage.submittersManager') : members;
  const summary =
    minAmountMinor === null
      ? who
      : t('admin.stage.from', { who, amount: moneyText(minAmountMinor, currency) });

  return (
    <Card>
      <Row wrap style={styles.row}>
        <Row gap="md" style={styles.words}>
          <IconTile icon={String(position)} />
          <Titles title={name} subtitle={summary} />
        </Row>
        <Row style={styles.buttons}>
          {total > 1 && (
            <>
              <IconButton
                icon={ArrowUp}
                label={t('admin.stage.moveUp', { name })}
                disabled={position === 1}
                onPress={() => onMove(-1)}
              />
              <IconButton
                icon={ArrowDown}
                label={t('admin.stage.moveDown', { name })}
                disabled={position === total}
                onPress={() => onMove(1)}
              />
            </>
          )}
          <IconButton icon={Pencil} label={t('admin.stage.edit', { name })} onPress={onEdit} />
        </Row>
      </Row>
      <PromotionNotice named={named} />
      {inactiveApprovers.length > 0 && (
        <Notice
          tone="orange"
          message={t('admin.stage.gone', {
            count: inactiveApprovers.length,
            names: formatNames(inactiveApprovers),
          })}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'flex-end', gap: 0 },
  // On a small phone the buttons drop beneath the words, rather than squeeze them.
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 165 },
  buttons: { gap: 0, marginRight: -space.sm },
});
