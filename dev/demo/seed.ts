import { addDays } from '@/domain/days';
import type { SubmittedRequest } from '@/domain/requests/request';
import { createFields, saveDraft, today } from '../client/drafts';
import { approve, pay, reject, requestChanges, submit, withdraw } from '../client/requests';
import type { Stack } from '../stack/stack';
import { DEMO_CLAIMS, type DemoClaim } from './claims';
import { DEMO_CURRENCY, foundDemoCompany, type DemoStaff } from './company';
import { drawReceipt, totalOf } from './receipt';

/** Fills empty emulators with a company, by the same commands that the app sends. */
export async function seedDemo(stack: Stack): Promise<DemoStaff> {
  const staff = await foundDemoCompany(stack);
  for (const claim of DEMO_CLAIMS) await enter(claim, staff);
  return staff;
}

async function enter(claim: DemoClaim, staff: DemoStaff): Promise<unknown> {
  const { by, merchant, items, state } = claim;
  const day = addDays(today(), claim.day);
  const fields = createFields({
    ...claim,
    ...(merchant ? { expenseDate: day } : { type: 'advance', neededBy: day }),
    amountMinor: totalOf(items),
  });
  if (state === 'draft') return saveDraft(staff[by], fields);

  const bytes = merchant && (await drawReceipt({ merchant, day, items, currency: DEMO_CURRENCY }));
  const files = bytes ? [{ name: `${merchant}.jpg`, bytes }] : [];
  return carryOn(await submit(staff[by], fields, files), claim, staff);
}

async function carryOn(
  submitted: SubmittedRequest,
  { by, state, comment }: DemoClaim,
  staff: DemoStaff,
): Promise<SubmittedRequest> {
  const { omar: manager, farah: finance } = staff;
  if (state === 'pending') return submitted;
  if (state === 'withdrawn') return withdraw(staff[by], submitted);
  if (state === 'rejected') return reject(manager, submitted, comment);
  if (state === 'changes_requested') return requestChanges(manager, submitted, comment);

  const passed = await approve(manager, submitted, comment);
  if (state === 'with_finance') return passed;
  const approved = passed.status === 'pending' ? await approve(finance, passed) : passed;
  return state === 'paid' ? pay(finance, approved, { reference: 'ACH run 0412' }) : approved;
}
