import Lock from 'lucide-react-native/icons/lock';
import { useEffect, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { PasswordField } from '@/components/ui/PasswordField';
import { Row } from '@/components/ui/Row';
import { Titles } from '@/components/ui/Titles';
import { column, space } from '@/constants/layout';

interface Props {
  /** The last password entered, if it did not open the PDF. */
  rejectedPassword?: string;
  onSubmit(password: string): void;
}

export function PdfPassword({ rejectedPassword, onSubmit }: Props): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit, setError } = useForm({
    defaultValues: { password: rejectedPassword ?? '' },
  });
  const submit = handleSubmit(({ password }) => onSubmit(password));

  useEffect(() => {
    if (rejectedPassword !== undefined) setError('password', { message: t('files.locked.wrong') });
  }, [rejectedPassword, setError, t]);

  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <Card>
        <Row>
          <IconTile icon={Lock} tone="navy" />
          <Titles title={t('files.locked.title')} subtitle={t('files.locked.message')} />
        </Row>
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
  content: { ...column, maxWidth: 460, padding: space.lg },
});
