import { randomBytes } from 'node:crypto';
import {
  hire,
  managerStage,
  membersStage,
  saveWorkflows,
  type Post,
} from '@/dev/client/organization';
import { signUp, type Person } from '@/dev/client/person';
import { testStack } from '@/dev/stack/local-stacks';

export interface Company {
  orgId: string;
  /** Ada Novak */
  admin: Person;
  /** Omar Diaz, an approver */
  manager: Person;
  /** Dana Ito, who reports to the manager */
  employee: Person;
  /** Farah Khan */
  finance: Person;
  /** Signs someone up and has them join. */
  hire(name: string, post?: Post): Promise<Person>;
}

export interface CompanyOptions {
  name?: string;
  currency?: string;
  /** Adds a Finance stage after the Manager stage of both workflows. */
  twoStages?: boolean;
  /** The same, with this minimum amount on the Finance stage. */
  financeFromMinor?: number;
}

export function newEmail(): string {
  return `${randomBytes(6).toString('hex')}@acme.test`;
}

/** A new account that belongs to no organization. */
export function createPerson(name = 'Nico Berg'): Promise<Person> {
  return signUp(testStack, name, newEmail());
}

/** The only member of a new organization. */
export async function createAdmin({
  name = 'Acme',
  currency = 'USD',
}: CompanyOptions = {}): Promise<Person> {
  const admin = await createPerson('Ada Novak');
  await admin.run('createOrganization', { name, currency, displayName: admin.name });
  return admin;
}

/** A new organization with one person in each role, made through the real commands. */
export async function createCompany(options: CompanyOptions = {}): Promise<Company> {
  const admin = await createAdmin(options);
  const hireNew: Company['hire'] = async (name, post) =>
    hire(admin, await createPerson(name), post);

  const manager = await hireNew('Omar Diaz', { roles: ['employee', 'approver'] });
  const employee = await hireNew('Dana Ito', { manager });
  const finance = await hireNew('Farah Khan', { roles: ['employee', 'finance'] });
  if (options.twoStages || options.financeFromMinor) {
    const financeStage = membersStage('Finance', [finance], options.financeFromMinor);
    await saveWorkflows(admin, [managerStage(), financeStage]);
  }
  return { orgId: admin.orgId, admin, manager, employee, finance, hire: hireNew };
}
