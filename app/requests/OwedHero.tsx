import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { NO_FIGURE } from '@/components/requests/wording';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { radius, space } from '@/constants/layout';
import { hero } from '@/constants/palette';
import { getExpectedTransferMinor } from '@/domain/requests/advance';
import type { SubmittedRequest, SubmittedStatus } from '@/domain/requests/request';
import { type Tallies, tallyOf } from '@/domain/totals';
import { moneyText } from '@/lib/format';
import { useOrganization } from '@/lib/stores/session';

interface Props {
  tallies: Tallies | undefined;
  advances: SubmittedRequest[] | undefined;
}

/** The member's totals: to transfer, in review, and open advances (or paid, if none is open). */
export function OwedHero({ tallies, advances }: Props): ReactElement {
  const { t } = useTranslation();
  const { currency } = useOrganization();
  const openAdvances = tallyOf(tallies, 'openAdvances');
  const transferMinor = tallies && advances && getExpectedTransferMinor(tallies, advances);
  const offsetMinor =
    transferMinor === undefined ? 0 : tallyOf(tallies, 'approved').sum - transferMinor;

  function formatTotal(...statuses: SubmittedStatus[]): string {
    if (!tallies) return NO_FIGURE;
    const sum = statuses.reduce((subtotal, status) => subtotal + tallyOf(tallies, status).sum, 0);
    return moneyText(sum, currency);
  }

  return (
    <LinearGradient colors={hero.gradient} start={[0, 0]} end={[1, 1]} style={styles.hero}>
      <View style={styles.glow} />
      <View accessible>
        <Text variant="caption" style={styles.label}>
          {t('requests.home.owed')}
        </Text>
        <Text variant="display" style={styles.figure}>
          {transferMinor === undefined ? NO_FIGURE : moneyText(transferMinor, currency)}
        </Text>
        {offsetMinor > 0 && (
          <Text variant="caption" style={styles.label}>
            {t('requests.home.owedOffset', { amount: moneyText(offsetMinor, currency) })}
          </Text>
        )}
      </View>
      <Row wrap gap="md">
        <Figure
          label={t('requests.home.inReview')}
          value={formatTotal('pending', 'changes_requested')}
        />
        {openAdvances.count > 0 ? (
          <Figure
            label={t('editor.home.toSettle', { count: openAdvances.count })}
            value={moneyText(openAdvances.sum, currency)}
          />
        ) : (
          <Figure label={t('requests.home.received')} value={formatTotal('paid')} />
        )}
      </Row>
    </LinearGradient>
  );
}

function Figure({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <View accessible style={styles.half}>
      <Text variant="strong" style={styles.figure}>
        {value}
      </Text>
      <Text variant="caption" style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const GLOW_SIZE = 150;

const styles = StyleSheet.create({
  hero: {
    gap: space.md,
    padding: space.lg + space.xs,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: hero.glow,
    overflow: 'hidden',
  },
  glow: {
    position: 'absolute',
    top: -GLOW_SIZE / 3,
    right: -GLOW_SIZE / 4,
    width: GLOW_SIZE,
    height: GLOW_SIZE,
    borderRadius: radius.pill,
    backgroundColor: hero.glow,
  },
  half: { flexGrow: 1, minWidth: '45%' },
  figure: { color: hero.text },
  label: { color: hero.soft },
});
