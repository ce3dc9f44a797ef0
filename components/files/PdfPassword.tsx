import Lock from 'lucide-react-native/icons/lock';
import { useEffect, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { PasswordField } from '@/components/ui/PasswordField';
import { column, space } from '@/constants/layout';

interface Props {
  /** The password that was just tried in vain. */
  refused?: string;
  onSubmit(password: string): void;
}

export function PdfPassword({ refused, onSubmit }: Props): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit, setError } = useForm({
    defaultValues: { password: refused ?? '' },
  });
  const submit = handleSubmit(({ password }) => onSubmit(password));

  useEffect(() => {
    if (refused !== undefined) setError('password', { message: t('files.locked.wrong') });
  }, [refused, setError, t]);

  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <EmptyState icon={Lock} title={t('files.locked.title')} message={t('files.locked.message')} />
      <Card>
        <PasswordField
          control={control}
          name="password"
          purpose="current"
          label={t('files.locked.password')}
          returnKeyType="go"
          onSubmitEditing={() => submit()}
        />
        <Button label={t('files.locked.action')} onPress={submit} />
      </Card>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { ...column, maxWidth: 460, padding: space.lg, paddingTop: 0 },
});
