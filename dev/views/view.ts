import type { Page } from '@playwright/test';
import { collection, getDocs, orderBy, query, where } from 'firebase/firestore';

import { paths } from '@/domain/paths';

import type { Person } from '../client/person';

export type Staff = Record<'employee' | 'manager' | 'finance' | 'admin', Person>;

/** A string or a pattern clicks the button with that name. */
type Step = string | RegExp | ((page: Page, staff: Staff) => Promise<unknown>);

/** A screen, sheet or dialog, and how to open it. */
export interface View {
  /** `:managerId` is the manager's id, and `:pending` or another status is a request's id. */
  path: string;
  steps?: Step[];
  /** Text that is visible once the view has opened. */
  expectedText: string | RegExp;
}

/** Opens `view` in `page`, which is already signed in, and waits until it has loaded. */
export async function openView(page: Page, view: View, staff: Staff): Promise<void> {
  await page.context().setOffline(false);
  await page.goto(await resolvePath(view.path, staff));
  for (const step of view.steps ?? []) {
    if (typeof step === 'function') await step(page, staff);
    // A dialog follows the screen that it covers in the DOM, so the last match is the topmost.
    else await page.getByRole('button', { name: step, exact: true }).last().click();
  }
  await page.getByText(view.expectedText).filter({ visible: true }).first().waitFor();
  await page.getByRole('progressbar', { name: 'Loading' }).first().waitFor({ state: 'hidden' });
}

async function resolvePath(path: string, { employee, manager }: Staff): Promise<string> {
  const param = /:(\w+)/.exec(path)?.[1];
  if (!param) return path;
  const id = param === 'managerId' ? manager.id : await findNewestRequestId(employee, param);
  return path.replace(`:${param}`, id);
}

async function findNewestRequestId(submitter: Person, status: string): Promise<string> {
  const { docs } = await getDocs(
    query(
      collection(submitter.firestore, paths.requests(submitter.orgId)),
      where('submitterId', '==', submitter.id),
      where('status', '==', status),
      orderBy('updatedAt', 'desc'),
    ),
  );
  if (!docs[0]) throw new Error(`${submitter.email} has no request with status "${status}"`);
  return docs[0].id;
}
