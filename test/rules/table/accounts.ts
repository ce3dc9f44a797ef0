import { MEMBERS, SIGNED_IN } from '../support/actors';
import type { TableSection } from './row';

export const ACCOUNT_ROWS: TableSection = {
  collections: [
    { collectionId: 'users', getPath: ({ owner }) => `users/${owner.id}`, get: ['owner'] },
    {
      collectionId: 'preferences',
      getPath: ({ owner }) => `preferences/${owner.id}`,
      sampleData: { theme: 'dark' },
      get: ['owner'],
      // Each actor can create only the document with their own id.
      create: SIGNED_IN,
      update: ['owner'],
    },
    { collectionId: 'resetCodes', getPath: () => 'resetCodes/sample' },
    { collectionId: 'rateLimits', getPath: () => 'rateLimits/sample' },
  ],
  commands: {
    createOrganization: {
      allowed: ['noOrganization', 'deactivated'],
      changesMembership: true,
      createInput: () => ({ name: 'Globex', currency: 'EUR', displayName: 'Nico Berg' }),
    },
    setDisplayName: { allowed: MEMBERS, createInput: () => ({ displayName: 'Sam Lee' }) },
    // A no-op for a caller who is not a member of `orgId`.
    leaveOrganization: { allowed: SIGNED_IN, changesMembership: true, createInput: () => ({}) },
    deleteAccount: { allowed: SIGNED_IN, changesMembership: true, createInput: () => ({}) },
  },
};
