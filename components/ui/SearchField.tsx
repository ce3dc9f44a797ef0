import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { space } from '@/constants/layout';
import { usePalette } from '@/contexts/theme';

import { IconButton } from './IconButton';
import { InputBox } from './InputBox';

interface Props {
  /** The placeholder, and the name for screen readers. */
  label: string;
  value: string;
  onChange(value: string): void;
}

export function SearchField({ label, value, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <InputBox
      role="searchbox"
      aria-label={label}
      placeholder={label}
      value={value}
      onChangeText={onChange}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="search"
      leading={
        <View aria-hidden style={styles.icon}>
          <Search size={18} color={palette.soft} />
        </View>
      }
      trailing={
        value !== '' && (
          <IconButton icon={X} label={t('common.clearSearch')} onPress={() => onChange('')} />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  icon: { marginLeft: space.md, marginRight: -space.xs },
});
