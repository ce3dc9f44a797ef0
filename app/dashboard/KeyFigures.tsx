import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import Landmark from 'lucide-react-native/icons/landmark';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatAverageDays } from '@/components/finance/format';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/layout';
import type { Tone } from '@/constants/palette';
import { type Tallies, tallyOf } from '@/domain/totals';
import { moneyText } from '@/lib/format';
import { useOrganization } from '@/lib/stores/session';

export function KeyFigures({ tallies }: { tallies: Tallies }): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { currency } = useOrganization();
  const { count, sum } = tallyOf(tallies, 'approved');
  return (
    <View style={styles.figures}>
      <KeyFigure
        icon={Landmark}
        tone="green"
        value={moneyText(sum, currency)}
        label={t('dashboard.awaitingCount', { count })}
        onPress={() => navigate('Report', { kind: 'awaiting' })}
      />
      <KeyFigure
        icon={Timer}
        tone="gold"
        value={formatAverageDays(tallyOf(tallies, 'turnaround'))}
        label={t('dashboard.turnaround')}
        onPress={() => navigate('Report', { kind: 'turnaround' })}
      />
    </View>
  );
}

interface Props {
  icon: LucideIcon;
  tone: Tone;
  value: string;
  label: string;
  onPress(): void;
}

function KeyFigure({ icon, tone, value, label, onPress }: Props): ReactElement {
  return (
    <Card onPress={onPress} style={styles.card}>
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
