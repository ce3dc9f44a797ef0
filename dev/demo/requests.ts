import type { SubmittedStatus } from '@/domain/requests/request';
import type { DemoStaff } from './company';
import type { Purchase } from './receipt';

export interface DemoRequest {
  submitter: keyof DemoStaff;
  title: string;
  category: string;
  /** Days since the submission. */
  ageDays: number;
  /** Omitted for an advance, which has no receipt. */
  merchant?: string;
  items: Purchase['items'];
  description?: string;
  /** The title of an earlier advance that this reimbursement names. */
  advanceTitle?: string;
  /** `with_finance` is `pending` at the second stage. */
  state: SubmittedStatus | 'draft' | 'with_finance';
  /** The comment on the manager's decision. */
  comment?: string;
  /** The manager's question and the submitter's answer, posted before any decision. */
  thread?: { question: string; answer: string };
}

/** One or more requests in every status. */
export const RECENT_REQUESTS: DemoRequest[] = [
  {
    submitter: 'dana',
    title: 'Flight to the Denver site survey',
    category: 'travel',
    ageDays: 24,
    merchant: 'Summit Air',
    items: { 'OAK-DEN return': 548_00, 'Checked bag': 70_00 },
    description: 'Roof survey for the Aurora school district bid.',
    state: 'paid',
  },
  {
    submitter: 'lee',
    title: 'Safety boots and gloves',
    category: 'supplies',
    ageDays: 19,
    merchant: 'Ironside Workwear',
    items: { 'Steel-toe boots': 139_99, 'Insulated gloves': 42_50 },
    state: 'paid',
  },
  {
    submitter: 'dana',
    title: 'Headphones for the flight',
    category: 'other',
    ageDays: 24,
    merchant: 'Gate 12 Electronics',
    items: { Headphones: 179_00 },
    state: 'rejected',
    comment: 'We don’t cover personal electronics. IT has loaners for next time.',
  },
  {
    submitter: 'dana',
    title: 'Airport parking',
    category: 'transport',
    ageDays: 22,
    merchant: 'Bayside Park & Fly',
    items: { 'Economy lot, 3 days': 54_00 },
    state: 'withdrawn',
  },
  {
    submitter: 'dana',
    title: 'Advance for the Reno install',
    category: 'travel',
    ageDays: 12,
    items: { Estimate: 400_00 },
    description: 'Fuel and meals for a week on site.',
    state: 'paid',
  },
  {
    submitter: 'lee',
    title: 'Installer certification course',
    category: 'training',
    ageDays: 9,
    merchant: 'Westgate Institute',
    items: { 'Two-day course': 650_00, 'Exam fee': 125_00 },
    state: 'approved',
    comment: 'Agreed in our last review.',
  },
  {
    submitter: 'dana',
    title: 'Fuel for the Reno install',
    category: 'travel',
    ageDays: 7,
    merchant: 'Donner Fuel Stop',
    items: { 'Diesel, 20 gal': 86_00 },
    advanceTitle: 'Advance for the Reno install',
    state: 'approved',
  },
  {
    submitter: 'dana',
    title: 'Safety boots',
    category: 'supplies',
    ageDays: 6,
    merchant: 'Sierra Workwear',
    items: { 'Steel-toe boots': 148_50 },
    state: 'approved',
  },
  {
    submitter: 'lee',
    title: 'Trade show in Phoenix',
    category: 'travel',
    ageDays: 4,
    items: { Estimate: 1200_00 },
    description: 'Three nights, meals and booth supplies.',
    state: 'with_finance',
  },
  {
    submitter: 'dana',
    title: 'Dinner with Aurora schools',
    category: 'meals',
    ageDays: 5,
    merchant: 'Juniper Kitchen',
    items: { 'Dinner for 4': 168_40, Tip: 32_00 },
    state: 'changes_requested',
    comment: 'Please add who attended.',
  },
  {
    submitter: 'lee',
    title: 'Crew lunch',
    category: 'meals',
    ageDays: 2,
    merchant: 'Taqueria del Sol',
    // Above the category's limit, so reviewers see a warning.
    items: { 'Burrito x12': 155_40, 'Agua fresca x10': 37_00 },
    state: 'pending',
    thread: {
      question: 'That is more than usual. How many people was it for?',
      answer: 'Twelve. Both crews stayed late to finish the Hayward roof.',
    },
  },
  {
    submitter: 'dana',
    title: 'Printer paper',
    category: 'supplies',
    ageDays: 0,
    merchant: 'Inkwell Office',
    items: { 'Letter, 5 reams': 21_99 },
    state: 'draft',
  },
  {
    submitter: 'dana',
    title: 'Hotel, client visit',
    category: 'lodging',
    ageDays: 1,
    merchant: 'The Alder Hotel',
    items: { 'Room, 2 nights': 358_00, 'City tax': 54_00 },
    description: 'Two nights in Sacramento for the contract signing.',
    state: 'pending',
  },
];
