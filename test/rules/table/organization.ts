import { today } from '@/dev/client/drafts';
import { managerStage, membersStage } from '@/dev/client/organization';
import { addDays } from '@/domain/days';
import { paths } from '@/domain/paths';

import { FINANCE_AND_ADMIN, MEMBERS } from '../support/actors';
import type { TableSection } from './row';

export const ORGANIZATION_ROWS: TableSection = {
  collections: [
    {
      collectionId: 'organizations',
      getPath: ({ orgId }) => `organizations/${orgId}`,
      get: MEMBERS,
    },
    {
      collectionId: 'members',
      variant: 'active',
      getPath: ({ orgId, owner }) => `${paths.members(orgId)}/${owner.id}`,
      get: MEMBERS,
      list: MEMBERS,
    },
    {
      collectionId: 'members',
      variant: 'deactivated',
      getPath: ({ orgId, deactivated }) => `${paths.members(orgId)}/${deactivated.id}`,
      get: ['deactivated', ...MEMBERS],
      list: MEMBERS,
    },
    {
      collectionId: 'members',
      variant: 'after a password reset',
      getPath: ({ orgId, revokedSession }) => `${paths.members(orgId)}/${revokedSession.id}`,
      get: MEMBERS,
      list: MEMBERS,
    },
    {
      collectionId: 'workflows',
      getPath: ({ orgId }) => `${paths.workflows(orgId)}/advance`,
      get: MEMBERS,
      list: MEMBERS,
    },
    {
      collectionId: 'versions',
      getPath: ({ orgId }) => `${paths.workflowVersions(orgId, 'advance')}/1`,
      get: MEMBERS,
      list: MEMBERS,
    },
    {
      collectionId: 'adminLog',
      getPath: ({ orgId }) => `${paths.adminLog(orgId)}/sample`,
      get: FINANCE_AND_ADMIN,
      list: FINANCE_AND_ADMIN,
    },
  ],
  commands: {
    renameOrganization: { allowed: ['admin'], createInput: () => ({ name: 'Acme Holdings' }) },
    saveCategory: {
      allowed: ['admin'],
      createInput: () => ({
        id: 'gifts',
        name: 'Gifts',
        ledgerCode: '6410',
        limitMinor: 5000,
        archived: false,
      }),
    },
    setRoles: {
      allowed: ['admin'],
      createInput: async ({ hire }) => ({
        memberId: (await hire('Noor Haddad')).id,
        roles: ['approver'],
      }),
    },
    setManager: {
      allowed: ['admin'],
      createInput: async ({ hire, colleague }) => ({
        memberId: (await hire('Noor Haddad')).id,
        managerId: colleague.id,
      }),
    },
    setActive: {
      allowed: ['admin'],
      createInput: async ({ hire }) => ({
        memberId: (await hire('Noor Haddad')).id,
        active: false,
      }),
    },
    setAbsence: {
      allowed: ['colleague', 'admin'],
      createInput: ({ colleague, finance }) => ({
        memberId: colleague.id,
        absence: { delegateId: finance.id, until: addDays(today(), 7) },
      }),
    },
    saveWorkflow: {
      allowed: ['admin'],
      // Routes like the fixture's workflow, on which the other rows depend.
      createInput: async ({ orgId, admin, currentApprover }) => ({
        requestType: 'advance',
        version: (await admin.read(paths.workflows(orgId), 'advance')).version,
        stages: [managerStage(), membersStage('Director', [currentApprover], 100)],
      }),
    },
  },
};
