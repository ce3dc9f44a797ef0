import { addDays, DAY_MS, dayAt, HOUR_MS, type Instant } from '@/domain/days';
import type { SubmittedRequest } from '@/domain/requests/request';
import { createFields, saveDraft, upload } from '../client/drafts';
import { UTC_OFFSET_MINUTES, type Person } from '../client/person';
import { approve, pay, reject, requestChanges, reread, withdraw } from '../client/requests';
import type { Stack } from '../stack/stack';
import { backdatePerson } from './backdate';
import { createDemoCompany, DEMO_CURRENCY, type DemoStaff } from './company';
import { PAST_REQUESTS } from './history';
import { drawReceipt, totalOf } from './receipt';
import { RECENT_REQUESTS, type DemoRequest } from './requests';

const ADVANCE_LEAD_DAYS = 7;

/** Creates the demo company in empty emulators, with the commands that the app sends. */
export async function seedDemo(stack: Stack): Promise<DemoStaff> {
  const staff = await createDemoCompany(stack);
  const idsByTitle = new Map<string, string>();
  for (const demo of [...PAST_REQUESTS, ...RECENT_REQUESTS]) {
    const advanceId = demo.advanceTitle && idsByTitle.get(demo.advanceTitle);
    idsByTitle.set(demo.title, await seedRequest(demo, staff, advanceId));
  }
  return staff;
}

/** Returns the id of the new request. */
async function seedRequest(
  demo: DemoRequest,
  staff: DemoStaff,
  advanceId?: string,
): Promise<string> {
  const { merchant, items } = demo;
  const createdAt = Date.now() - demo.ageDays * DAY_MS;
  const day = dayAt(createdAt, UTC_OFFSET_MINUTES);
  const submitter = backdatePerson(staff[demo.submitter], createdAt);
  const fields = createFields({
    ...demo,
    ...(merchant
      ? { expenseDate: day }
      : { type: 'advance', neededBy: addDays(day, ADVANCE_LEAD_DAYS) }),
    amountMinor: totalOf(items),
    advanceId,
  });
  const draft = await saveDraft(submitter, fields, createdAt);
  if (demo.state === 'draft') return draft.id;

  if (merchant) {
    const bytes = await drawReceipt({ merchant, day, items, currency: DEMO_CURRENCY });
    const receipt = await upload(submitter, draft.id, { name: `${merchant}.jpg`, bytes });
    fields.attachmentIds = [receipt.id];
  }
  await submitter.run('submit', { requestId: draft.id, fields });
  const request = await reread(submitter, draft);
  await postThread(request, demo, staff);
  await moveToState(request, demo, staff);
  return request.id;
}

function getInstantAfter({ submittedAt }: SubmittedRequest, hours: number): Instant {
  return submittedAt + hours * HOUR_MS;
}

async function postThread(
  request: SubmittedRequest,
  { submitter, thread }: DemoRequest,
  staff: DemoStaff,
): Promise<void> {
  if (!thread) return;
  const postComment = (author: Person, comment: string, hours: number): Promise<void> =>
    backdatePerson(author, getInstantAfter(request, hours)).run('addComment', {
      requestId: request.id,
      comment,
    });
  await postComment(staff.omar, thread.question, 2);
  await postComment(staff[submitter], thread.answer, 3);
}

async function moveToState(
  request: SubmittedRequest,
  { submitter, state, comment }: DemoRequest,
  staff: DemoStaff,
): Promise<SubmittedRequest> {
  const decidedAt = getInstantAfter(request, 20);
  const manager = backdatePerson(staff.omar, decidedAt);
  if (state === 'pending') return request;
  if (state === 'withdrawn') return withdraw(backdatePerson(staff[submitter], decidedAt), request);
  if (state === 'rejected') return reject(manager, request, comment);
  if (state === 'changes_requested') return requestChanges(manager, request, comment);

  const reviewed = await approve(manager, request, comment);
  if (state === 'with_finance') return reviewed;
  const finance = backdatePerson(staff.farah, getInstantAfter(request, 50));
  const approved = reviewed.status === 'pending' ? await approve(finance, reviewed) : reviewed;
  if (state === 'approved') return approved;

  const paidAt = getInstantAfter(request, 96);
  const paidOn = dayAt(paidAt, UTC_OFFSET_MINUTES);
  return pay(backdatePerson(staff.farah, paidAt), approved, { paidOn, reference: `ACH ${paidOn}` });
}
