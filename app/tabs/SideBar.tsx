import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/layout';
import { themedStyles } from '@/contexts/theme';
import { useOrganization } from '@/lib/stores/session';

import { SideBarItem } from './SideBarItem';
import type { TabName } from './tab-items';
import { useTabItems } from './use-tab-items';

interface Props {
  width: number;
  /** Puts each label under its icon, and omits the organization's name. */
  compact: boolean;
  activeTab: string;
  onSelect(name: TabName): void;
}

export function SideBar({ width, compact, activeTab, onSelect }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, bottom, left } = useSafeAreaInsets();
  const organization = useOrganization();
  const items = useTabItems();

  return (
    <View
      role="navigation"
      style={[styles.sideBar, { width, paddingTop: top, paddingBottom: bottom, paddingLeft: left }]}
    >
      <Row gap="md" style={styles.header}>
        <IconTile icon={Wallet} />
        {!compact && (
          <View style={styles.titles}>
            <Text variant="strong">{t('terms.appName')}</Text>
            <Text variant="caption" soft numberOfLines={1}>
              {organization.name}
            </Text>
          </View>
        )}
      </Row>
      <ScrollView contentContainerStyle={[styles.items, compact && styles.compactItems]}>
        {items.map((item) => (
          <SideBarItem
            key={item.name}
            item={item}
            compact={compact}
            active={item.name === activeTab}
            onPress={() => onSelect(item.name)}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  sideBar: { borderRightWidth: 1, borderColor: palette.hairline, backgroundColor: palette.card },
  header: { minHeight: 64, justifyContent: 'center', paddingHorizontal: space.lg },
  titles: { flex: 1 },
  items: { gap: space.xs, padding: space.md },
  compactItems: { paddingHorizontal: space.xs },
}));
