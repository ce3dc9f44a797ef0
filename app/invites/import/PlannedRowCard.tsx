import { t } from 'i18next';
import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { Pill } from '@/components/ui/Pill';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Titles } from '@/components/ui/Titles';
import type { Tone } from '@/constants/palette';
import type { Contact } from '@/domain/invites/invitee';
import type { PlannedRow } from '@/domain/invites/plan-import';
import { problemText } from '@/lib/i18n/problem-text';
import { formatRoles } from '@/lib/i18n/format-roles';

const TONES: Record<PlannedRow['outcome'], Tone> = {
  invite: 'green',
  renew: 'gold',
  unchanged: 'grey',
  problem: 'red',
};

export function PlannedRowCard({ planned }: { planned: PlannedRow }): ReactElement {
  const { row, outcome } = planned;
  const [title = t('invites.import.row', { number: row.number }), subtitle] = [
    row.name,
    row.email,
  ].filter(Boolean);
  return (
    <Card>
      <Row gap="md">
        <Titles title={title} subtitle={subtitle} />
        <Pill tone={TONES[outcome]} label={t(`invites.import.outcome.${outcome}`)} />
      </Row>
      <Text variant="caption" tone={outcome === 'problem' ? 'red' : undefined}>
        {describeOutcome(planned).join('\n')}
      </Text>
    </Card>
  );
}

function describeOutcome(planned: PlannedRow): string[] {
  if (planned.outcome === 'problem') {
    const { number } = planned.row;
    return [t('invites.import.rowProblem', { number, problem: problemText(planned.problem) })];
  }
  if (planned.outcome === 'unchanged') {
    const { status, name } = planned.contact;
    return [t(`invites.import.status.${status}`, { name })];
  }
  const { invitee, manager, row, outcome } = planned;
  const lines = [formatRoles(invitee.roles)];
  if (invitee.roles.length > row.roles.length) lines.push(t('invites.import.promoted'));
  if (manager) lines.push(describeManager(manager));
  if (outcome === 'renew') lines.push(t('invites.import.renews'));
  return lines;
}

function describeManager(manager: Contact): string {
  const name = manager.name || manager.email;
  if (manager.status !== 'member') return t('invites.import.reportsTo.invited', { name });
  return t(`invites.import.reportsTo.${manager.isReviewer ? 'member' : 'promoted'}`, { name });
}
