import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AmountRow } from '@/components/finance/AmountRow';
import { STATUS_TONES } from '@/components/requests/StatusPill';
import { dotted } from '@/components/requests/wording';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { radius, space } from '@/constants/layout';
import { usePalette } from '@/contexts/theme';
import { SUBMITTED_STATUSES } from '@/domain/requests/request';
import { type Tallies, tallyOf } from '@/domain/totals';
import { moneyText } from '@/lib/format';
import { deviceLocale } from '@/lib/locale';
import { useOrganization } from '@/lib/stores/session';

import { Donut } from './Donut';

export function StatusBreakdown({ tallies }: { tallies: Tallies }): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { tones } = usePalette();
  const { currency } = useOrganization();
  const slices = SUBMITTED_STATUSES.map((status) => ({
    ...tallyOf(tallies, status),
    key: status,
    label: status === 'changes_requested' ? t('dashboard.changes') : t(`terms.status.${status}`),
    color: tones[STATUS_TONES[status]].ink,
  }));
  const total = slices.reduce((sum, { count }) => sum + count, 0);

  return (
    <Section title={t('dashboard.byStatus')}>
      <Card>
        <Row wrap gap="lg" style={styles.chart}>
          <Donut slices={slices}>
            <Text variant={total < 10_000 ? 'headline' : 'strong'} maxFontSizeMultiplier={1.2}>
              {total.toLocaleString(deviceLocale)}
            </Text>
            <Text variant="caption" soft maxFontSizeMultiplier={1.2}>
              {t('dashboard.requests', { count: total })}
            </Text>
          </Donut>
          <View role="list" aria-label={t('dashboard.byStatus')} style={styles.legend}>
            {slices.map(({ key, label, color, count, sum }) => (
              <View key={key} role="listitem">
                <AmountRow
                  leading={<View style={[styles.dot, { backgroundColor: color }]} />}
                  label={dotted(label, count.toLocaleString(deviceLocale))}
                  value={moneyText(sum, currency)}
                  onPress={() => navigate('AllRequests', { status: key })}
                />
              </View>
            ))}
          </View>
        </Row>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  chart: { justifyContent: 'center' },
  legend: { flexGrow: 2, flexShrink: 1, flexBasis: 196 },
  dot: { width: space.sm, height: space.sm, borderRadius: radius.pill },
});
