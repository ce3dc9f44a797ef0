import { hire, managerStage, membersStage, saveWorkflows } from '../client/organization';
import { signUp, type Person } from '../client/person';
import type { Stack } from '../stack/stack';

export const DEMO_LOGINS = {
  dana: { name: 'Dana Ito', email: 'dana@larkspur.test', role: 'Employee' },
  lee: { name: 'Lee Mora', email: 'lee@larkspur.test', role: 'Employee' },
  omar: { name: 'Omar Diaz', email: 'omar@larkspur.test', role: 'Manager' },
  farah: { name: 'Farah Khan', email: 'farah@larkspur.test', role: 'Finance' },
  ada: { name: 'Ada Novak', email: 'ada@larkspur.test', role: 'Admin' },
};

export const DEMO_CURRENCY = 'USD';

export type DemoStaff = Record<keyof typeof DEMO_LOGINS, Person>;

/** Creates the members, a Finance stage from $500 and a $150 limit on meals. */
export async function createDemoCompany(stack: Stack): Promise<DemoStaff> {
  const createAccount = (key: keyof DemoStaff): Promise<Person> =>
    signUp(stack, DEMO_LOGINS[key].name, DEMO_LOGINS[key].email);

  const ada = await createAccount('ada');
  await ada.run('createOrganization', {
    name: 'Larkspur Solar',
    currency: DEMO_CURRENCY,
    displayName: ada.name,
  });
  const omar = await hire(ada, await createAccount('omar'), {
    roles: ['employee', 'approver'],
    manager: ada,
  });
  const farah = await hire(ada, await createAccount('farah'), {
    roles: ['employee', 'finance'],
    manager: ada,
  });
  const dana = await hire(ada, await createAccount('dana'), { manager: omar });
  const lee = await hire(ada, await createAccount('lee'), { manager: omar });
  await saveWorkflows(ada, [managerStage(), membersStage('Finance', [farah], 500_00)]);
  await ada.run('saveCategory', {
    id: 'meals',
    name: 'Meals',
    ledgerCode: '6420',
    limitMinor: 150_00,
    archived: false,
  });
  return { ada, omar, farah, dana, lee };
}
