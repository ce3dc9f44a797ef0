import { FlashList } from '@shopify/flash-list';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, useContext, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { Field, type FieldProps } from '@/components/ui/Field';
import { ListRow } from '@/components/ui/ListRow';
import { ModalLayer } from '@/components/ui/ModalLayer';
import { PickerButton } from '@/components/ui/PickerButton';
import { Screen, BottomClearance } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { useField } from '@/components/ui/use-field';
import { column, space } from '@/constants/layout';
import { findCurrencies } from '@/domain/accounts/currency-search';
import { CURRENCIES } from '@/domain/currencies';

export function CurrencyField<Values extends FieldValues, Output>({
  suggested,
  ...props
}: FieldProps<Values, Output> & { suggested: string }): ReactElement {
  const { frame, input } = useField(props);
  const [open, setOpen] = useState(false);
  const chosen = CURRENCIES.find(({ code }) => code === input.value);
  const close = (): void => setOpen(false);

  function choose(code: string): void {
    input.onChange(code);
    close();
  }

  return (
    <Field {...frame}>
      <PickerButton
        label={input.label}
        text={chosen && `${chosen.code} · ${chosen.name}`}
        icon={ChevronDown}
        invalid={input.invalid}
        onPress={() => setOpen(true)}
      />
      {open && (
        <ModalLayer label={input.label} onClose={close}>
          <Screen title={input.label} onBack={close} scroll={false}>
            <CurrencyList suggested={suggested} onChoose={choose} />
          </Screen>
        </ModalLayer>
      )}
    </Field>
  );
}

interface ListProps {
  suggested: string;
  onChoose(code: string): void;
}

function CurrencyList({ suggested, onChoose }: ListProps): ReactElement {
  const { t } = useTranslation();
  const paddingBottom = useContext(BottomClearance);
  const [search, setSearch] = useState('');
  return (
    <View style={styles.list}>
      <View style={styles.search}>
        <SearchField
          label={t('accounts.create.searchCurrencies')}
          value={search}
          onChange={setSearch}
        />
      </View>
      <FlashList
        // Each search starts again from its best match.
        key={search}
        data={findCurrencies(search, suggested)}
        keyExtractor={({ code }) => code}
        renderItem={({ item: { code, name } }) => (
          <ListRow
            title={code}
            subtitle={code === suggested ? t('accounts.create.suggested', { name }) : name}
            onPress={() => onChoose(code)}
          />
        )}
        ListEmptyComponent={
          <EmptyState icon={SearchX} tone="grey" title={t('accounts.create.noCurrency')} />
        }
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { ...column, flex: 1 },
  search: { padding: space.lg, paddingBottom: space.sm },
});
