import type { LucideIcon } from 'lucide-react-native';
import Building from 'lucide-react-native/icons/building';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import GitBranch from 'lucide-react-native/icons/git-branch';
import Mail from 'lucide-react-native/icons/mail';
import Network from 'lucide-react-native/icons/network';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Tag from 'lucide-react-native/icons/tag';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconTile } from '@/components/ui/IconTile';
import { LiveList } from '@/components/ui/LiveList';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/layout';
import type { Tone } from '@/constants/palette';
import type { AdminChange, AdminLogEntry } from '@/domain/organization/admin-log';
import { useAdminLog } from '@/lib/api/admin-log';
import { timeText } from '@/lib/format';
import { useGoBack } from '@/lib/hooks/use-go-back';
import { useOrganization } from '@/lib/stores/session';

import { formatChange } from './format-change';

const TILES: Record<AdminChange['kind'], { icon: LucideIcon; tone: Tone }> = {
  organizationCreated: { icon: Building, tone: 'navy' },
  organizationRenamed: { icon: Building, tone: 'navy' },
  categorySaved: { icon: Tag, tone: 'gold' },
  workflowSaved: { icon: GitBranch, tone: 'gold' },
  rolesChanged: { icon: ShieldCheck, tone: 'orange' },
  managerChanged: { icon: Network, tone: 'navy' },
  memberJoined: { icon: UserCheck, tone: 'green' },
  memberReactivated: { icon: UserCheck, tone: 'green' },
  memberDeactivated: { icon: UserX, tone: 'red' },
  memberLeft: { icon: UserX, tone: 'grey' },
  absenceSet: { icon: CalendarOff, tone: 'navy' },
  absenceCleared: { icon: UserCheck, tone: 'green' },
  inviteCreated: { icon: Mail, tone: 'grey' },
  invitesImported: { icon: Mail, tone: 'grey' },
  inviteRevoked: { icon: Mail, tone: 'red' },
};

export function AdminLogScreen(): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const log = useAdminLog();
  return (
    <Screen
      title={t('admin.log.title')}
      subtitle={t('admin.log.subtitle')}
      onBack={goBack}
      scroll={false}
    >
      <LiveList
        query={log}
        keyOf={({ id }) => id}
        renderItem={(entry) => <EntryCard entry={entry} />}
        empty={<EmptyState icon={ScrollText} title={t('admin.log.empty')} />}
      />
    </Screen>
  );
}

function EntryCard({ entry: { changes, actorName, at } }: { entry: AdminLogEntry }): ReactElement {
  const { currency } = useOrganization();
  const [firstChange] = changes;
  const lines = changes.flatMap((change) => formatChange(change, currency));
  return (
    <Card>
      <Row gap="md" style={styles.row}>
        {firstChange && <IconTile {...TILES[firstChange.kind]} />}
        <View style={styles.lines}>
          {lines.map((line, index) => (
            <Text key={index} variant={index === 0 ? 'strong' : 'body'}>
              {line}
            </Text>
          ))}
          <Text variant="caption" soft>{`${actorName} · ${timeText(at)}`}</Text>
        </View>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  lines: { flex: 1, gap: space.xs },
});
