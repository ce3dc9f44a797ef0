import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { dotted } from '@/components/requests/wording';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import type { SubmittedRequest } from '@/domain/requests/request';
import { moneyText } from '@/lib/format';

interface Props {
  request: SubmittedRequest;
  amountMinor: number;
  /** Rendered below the amount. */
  caption: string;
  onPress(): void;
}

export function RequestRow({ request, amountMinor, caption, onPress }: Props): ReactElement {
  return (
    <ListRow
      title={request.submitterName}
      subtitle={dotted(request.reference, request.title)}
      trailing={
        <View style={styles.trailing}>
          <Text variant="strong">{moneyText(amountMinor, request.currency)}</Text>
          <Text variant="caption" soft>
            {caption}
          </Text>
        </View>
      }
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  trailing: { alignItems: 'flex-end' },
});
