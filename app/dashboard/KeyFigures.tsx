import { t } from 'i18next';
import type { LucideIcon } from 'lucide-react-native';
import Landmark from 'lucide-react-native/icons/landmark';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { NO_FIGURE } from '@/components/requests/wording';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/layout';
import type { Tone } from '@/constants/palette';
import { DAY_MS } from '@/domain/days';
import { type Tallies, type Tally, tallyOf } from '@/domain/totals';
import { moneyText } from '@/lib/format';
import { useOrganization } from '@/lib/stores/session';

export function KeyFigures({ tallies }: { tallies: Tallies }): ReactElement {
  const { currency } = useOrganization();
  const { count, sum } = tallyOf(tallies, 'approved');
  return (
    <View style={styles.figures}>
      <KeyFigure
        icon={Landmark}
        tone="green"
        value={moneyText(sum, currency)}
        label={t('dashboard.awaitingCount', { count })}
      />
      <KeyFigure
        icon={Timer}
        tone="gold"
        value={averageDaysText(tallyOf(tallies, 'turnaround'))}
        label={t('dashboard.turnaround')}
      />
    </View>
  );
}

function averageDaysText({ count, sum: seconds }: Tally): string {
  if (count === 0) return NO_FIGURE;
  const days = (seconds * 1000) / DAY_MS / count;
  if (days < 0.1) return t('dashboard.underDays', { count: 0.1 });
  return t('dashboard.days', { count: Math.round(days * 10) / 10 });
}

interface Props {
  icon: LucideIcon;
  tone: Tone;
  value: string;
  label: string;
}

function KeyFigure({ icon, tone, value, label }: Props): ReactElement {
  return (
    <Card style={styles.card}>
      <IconTile icon={icon} tone={tone} />
      <View accessible>
        <Text variant="headline">{value}</Text>
        <Text variant="caption" soft>
          {label}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  // Side by side while both fit. A figure is never broken across lines.
  card: { flexGrow: 1, minWidth: '47%' },
});
