import { StackActions, useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import FileUp from 'lucide-react-native/icons/file-up';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Field } from '@/components/ui/Field';
import { InputBox } from '@/components/ui/InputBox';
import { Notice } from '@/components/ui/Notice';
import { Pill } from '@/components/ui/Pill';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { listEmails, MAX_INVITE_MAILS_PER_DAY, MAX_IMPORT_ROWS } from '@/domain/invites/invitee';
import { planImport } from '@/domain/invites/plan-import';
import { parseRoster } from '@/domain/invites/parse-roster';
import { useCommand } from '@/lib/api/commands';
import { useGoBack } from '@/lib/hooks/use-go-back';
import { useLeaveGuard } from '@/lib/hooks/use-leave-guard';
import { errorText } from '@/lib/i18n/problem-text';

import { pickRosterText } from './pick-roster';
import { type Plan, Preview } from './Preview';

export function ImportScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const goBack = useGoBack();
  const lookup = useCommand('lookUpInvitees');
  const [pastedText, setPastedText] = useState('');
  const [isDone, setIsDone] = useState(false);

  const plan = useMutation({
    async mutationFn(readText: () => Promise<string | null>): Promise<Plan | null> {
      const text = await readText();
      if (text === null) return null;
      const { rows, ignoredHeadings } = parseRoster(text);
      const { contacts, remainingMailCount } = await lookup.run({ emails: listEmails(rows) });
      return { rows: planImport(rows, contacts), ignoredHeadings, remainingMailCount };
    },
  });

  const hasInput = pastedText !== '' || Boolean(plan.data);
  useLeaveGuard(hasInput && !isDone);
  useEffect(() => {
    if (isDone) navigation.dispatch(StackActions.popTo('Invites'));
  }, [isDone, navigation]);

  if (plan.data)
    return <Preview {...plan.data} onBack={plan.reset} onDone={() => setIsDone(true)} />;
  return (
    <Screen
      title={t('invites.import.title')}
      subtitle={t('invites.import.subtitle')}
      onBack={goBack}
      footer={
        <>
          {plan.error && <Notice tone="red" message={errorText(plan.error)} />}
          <Button
            label={t('invites.import.preview')}
            busy={lookup.busy}
            onPress={() => plan.mutate(async () => pastedText)}
          />
        </>
      }
    >
      <Card>
        <Text>{t('invites.import.columns')}</Text>
        <Row wrap gap="xs">
          {t('invites.import.headings', { returnObjects: true }).map((heading) => (
            <Pill key={heading} tone="navy" label={heading} />
          ))}
        </Row>
        <Field
          label={t('invites.import.paste')}
          hint={t('invites.import.roles')}
          noteId="roster-note"
        >
          <InputBox
            multiline
            aria-label={t('invites.import.paste')}
            aria-describedby="roster-note"
            placeholder={t('invites.import.example')}
            autoCapitalize="none"
            autoCorrect={false}
            value={pastedText}
            onChangeText={setPastedText}
            style={styles.rows}
          />
        </Field>
        <Button
          variant="outline"
          icon={FileUp}
          label={t('invites.import.pick')}
          onPress={() => plan.mutate(pickRosterText)}
        />
      </Card>
      <Notice
        message={t('invites.import.limits', {
          rows: MAX_IMPORT_ROWS,
          mails: MAX_INVITE_MAILS_PER_DAY,
        })}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  rows: { height: 180 },
});
