import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ACTION_ICONS } from '@/components/requests/action-icons';
import { CommentBubble } from '@/components/requests/CommentBubble';
import { dotted } from '@/components/requests/wording';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/layout';
import { themedStyles } from '@/contexts/theme';
import type { ActivityEntry } from '@/domain/activity/activity';
import type { Instant } from '@/domain/days';
import { agoText, moneyText } from '@/lib/format';

interface Props {
  entry: ActivityEntry;
  now: Instant;
  isUnread: boolean;
  isSelected: boolean;
  onOpen(requestId: string): void;
}

export function ActivityCard({ entry, now, isUnread, isSelected, onOpen }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { kind, submitterName, actorName, comment, amountMinor, offsetMinor, currency } = entry;
  const { icon, tone } = ACTION_ICONS[kind];
  const isReviewPrompt = kind === 'review_requested' || kind === 'reminded';
  const attribution = isReviewPrompt
    ? t('activity.from', { name: submitterName })
    : actorName && t('activity.by', { name: actorName });

  return (
    <Card selected={isSelected} onPress={() => onOpen(entry.requestId)} style={styles.card}>
      <IconTile icon={icon} tone={tone} />
      <View style={styles.content}>
        <Row>
          <Text variant="label" tone={tone} style={styles.kind}>
            {t(`activity.kind.${kind}`)}
          </Text>
          <Text variant="caption" soft>
            {agoText(entry.at, now)}
          </Text>
          {isUnread && <View role="img" aria-label={t('activity.unread')} style={styles.dot} />}
        </Row>
        <Text variant={isUnread ? 'strong' : 'body'} numberOfLines={2}>
          {entry.title}
        </Text>
        <Text variant="caption" soft>
          {dotted(moneyText(amountMinor, currency), attribution)}
        </Text>
        {kind === 'paid' && offsetMinor > 0 && (
          <Text variant="caption" soft>
            {t('activity.offset', { amount: moneyText(offsetMinor, currency) })}
          </Text>
        )}
        {comment !== null && (
          <View style={styles.comment}>
            <CommentBubble>
              <Text variant="caption" numberOfLines={3}>
                {comment}
              </Text>
            </CommentBubble>
          </View>
        )}
      </View>
    </Card>
  );
}

const useStyles = themedStyles((palette) => ({
  card: { flexDirection: 'row' },
  content: { flex: 1 },
  kind: { flex: 1 },
  dot: { width: 8, height: 8, borderRadius: 4, backgroundColor: palette.tones.gold.ink },
  comment: { marginTop: space.sm },
}));
