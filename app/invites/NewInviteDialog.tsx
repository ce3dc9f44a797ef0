import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormProblem } from '@/components/FormProblem';
import { RoleChoices } from '@/components/RoleChoices';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { radius, space } from '@/constants/layout';
import { themedStyles } from '@/contexts/theme';
import { inviteCommands } from '@/domain/invites/commands';
import { formatInviteCode, INVITE_DAYS } from '@/domain/invites/invite';
import type { Role } from '@/domain/organization/member';
import { useCommand } from '@/lib/api/commands';
import { submitForm, useCheckedForm } from '@/lib/hooks/use-checked-form';
import { formatRoles } from '@/lib/i18n/format-roles';

import { useShareAction } from './use-share-action';

const DEFAULT_ROLES: Role[] = ['employee'];

/** Asks for the roles, then shows the code. */
export function NewInviteDialog({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const command = useCommand('createInvite');
  const form = useCheckedForm(inviteCommands.createInvite, { roles: DEFAULT_ROLES });
  const { field: roles, fieldState } = useController({ control: form.control, name: 'roles' });
  const [code, setCode] = useState('');
  const shareAction = useShareAction(code);
  const createInvite = (): Promise<void> =>
    submitForm(form, async (input) => setCode((await command.run(input)).code));

  return code ? (
    <Dialog
      title={t('invites.create.ready')}
      onClose={onClose}
      actions={
        <>
          <Button variant="outline" label={t('common.done')} onPress={onClose} />
          <Button {...shareAction} />
        </>
      }
    >
      <Text selectable variant="headline" tone="gold" style={styles.code}>
        {formatInviteCode(code)}
      </Text>
      <Text soft>{t('invites.create.readyMessage', { roles: formatRoles(roles.value) })}</Text>
    </Dialog>
  ) : (
    <Dialog
      title={t('invites.create.title')}
      onClose={onClose}
      actions={
        <>
          <FormProblem control={form.control} />
          <Button variant="outline" label={t('common.cancel')} onPress={onClose} />
          <Button label={t('invites.create.action')} busy={command.busy} onPress={createInvite} />
        </>
      }
    >
      <Text soft>{t('invites.create.message', { days: INVITE_DAYS })}</Text>
      <RoleChoices roles={roles.value} onChange={roles.onChange} />
      {fieldState.error?.message && <Notice tone="red" message={fieldState.error.message} />}
    </Dialog>
  );
}

const useStyles = themedStyles((palette) => ({
  code: {
    paddingVertical: space.xl,
    borderRadius: radius.field,
    backgroundColor: palette.tones.gold.tint,
    letterSpacing: 4,
    textAlign: 'center',
  },
}));
