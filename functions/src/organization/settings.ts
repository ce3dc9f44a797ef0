import type { CommandInput } from '@/domain/commands';
import {
  listCategoryEdits,
  findCategory,
  upsertCategory,
} from '@/domain/organization/organization';
import { paths } from '@/domain/paths';

import type { Call } from '../caller';
import { doc, readExisting } from '../store';
import { runAdminCommand } from './administer';

export function renameOrganization(
  { name }: CommandInput<'renameOrganization'>,
  call: Call,
): Promise<void> {
  return runAdminCommand(call, async ({ actor }, tx) => {
    const ref = doc(paths.organizations(), actor.orgId);
    if ((await readExisting(ref, tx)).name === name) return [];
    tx.update(ref, { name });
    return [{ kind: 'organizationRenamed', name }];
  });
}

export function saveCategory(category: CommandInput<'saveCategory'>, call: Call): Promise<void> {
  return runAdminCommand(call, async ({ actor }, tx) => {
    const ref = doc(paths.organizations(), actor.orgId);
    const organization = await readExisting(ref, tx);
    const before = findCategory(organization, category.id) ?? null;
    if (listCategoryEdits(before, category).length === 0) return [];
    tx.update(ref, { categories: upsertCategory(organization, category) });
    return [{ kind: 'categorySaved', category, before }];
  });
}
