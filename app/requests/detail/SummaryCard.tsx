import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { StatusPill } from '@/components/requests/StatusPill';
import { amountText, payoutText, titleText } from '@/components/requests/wording';
import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/layout';
import type { StoredRequest, SubmittedRequest } from '@/domain/requests/request';
import { currentStage, stageProgress } from '@/domain/requests/stages';

export function SummaryCard({ request }: { request: StoredRequest }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <View role="group" aria-label={t('requests.detail.summary')} style={styles.summary}>
        <Row wrap spread>
          <Text variant="display">{amountText(request)}</Text>
          <StatusPill status={request.status} />
        </Row>
        <Text variant="strong" selectable>
          {titleText(request)}
        </Text>
        {request.status !== 'draft' && <StageProgress request={request} />}
      </View>
    </Card>
  );
}

function StageProgress({ request }: { request: SubmittedRequest }): ReactElement {
  const { t } = useTranslation();
  const { position, total } = stageProgress(request);
  const { name } = currentStage(request);
  const finished = request.approvedAt !== null;
  const stopped = request.status === 'rejected' || request.status === 'withdrawn';
  return (
    <Row wrap>
      <ProgressBar
        label={t('requests.detail.progress')}
        progress={finished ? 1 : (position - 1) / total}
        tone={stopped ? 'grey' : 'green'}
        style={styles.bar}
      />
      <Text variant="caption" soft>
        {finished
          ? payoutText(request)
          : t(`requests.detail.${stopped ? 'stoppedAt' : 'stage'}`, { position, total, name })}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  summary: { gap: space.sm },
  bar: { flexGrow: 1, flexBasis: 80 },
});
