import { screen, userEvent } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { Share } from 'react-native';

import { createAdmin } from '../support/company';
import { renderApp } from '../support/render-app';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

test('Share passes the invite link to the native share sheet', async () => {
  const shareSpy = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const admin = await createAdmin();
  const { code } = await admin.run('createInvite', { roles: ['employee'] });
  await renderApp(admin, '/admin/invites');
  await userEvent.press(await screen.findByRole('button', { name: /^Share/ }));

  expect(shareSpy).toHaveBeenCalledWith({ message: expect.stringContaining(`/join/${code}`) });
});

test('a CSV from the document picker is read by its URI and previewed', async () => {
  const file = new File(Paths.cache, 'staff.csv');
  file.write('Email,Name\ndana@acme.test,Dana Ito');
  const asset = { uri: file.uri, name: 'staff.csv', lastModified: 0 };
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });
  await renderApp(await createAdmin(), '/admin/invites/import');
  await userEvent.press(await screen.findByRole('button', { name: 'Choose a CSV file' }));

  expect(await screen.findByRole('button', { name: 'Send 1 invite' })).toBeOnTheScreen();
});
