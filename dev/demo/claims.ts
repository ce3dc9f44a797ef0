import type { SubmittedStatus } from '@/domain/requests/request';
import type { DemoStaff } from './company';
import type { Purchase } from './receipt';

export interface DemoClaim {
  by: keyof DemoStaff;
  title: string;
  category: string;
  /** Days from today: past for an expense, ahead for an advance. */
  day: number;
  /** An advance has none, and so no receipt. */
  merchant?: string;
  items: Purchase['items'];
  description?: string;
  /** How far it has come. */
  state: SubmittedStatus | 'draft' | 'with_finance';
  /** What the manager said. */
  comment?: string;
}

export const DEMO_CLAIMS: DemoClaim[] = [
  {
    by: 'dana',
    title: 'Flight to the Denver site survey',
    category: 'travel',
    day: -24,
    merchant: 'Summit Air',
    items: { 'OAK-DEN return': 548_00, 'Checked bag': 70_00 },
    description: 'Roof survey for the Aurora school district bid.',
    state: 'paid',
  },
  {
    by: 'lee',
    title: 'Safety boots and gloves',
    category: 'supplies',
    day: -19,
    merchant: 'Ironside Workwear',
    items: { 'Steel-toe boots': 139_99, 'Insulated gloves': 42_50 },
    state: 'paid',
  },
  {
    by: 'dana',
    title: 'Headphones for the flight',
    category: 'other',
    day: -24,
    merchant: 'Gate 12 Electronics',
    items: { Headphones: 179_00 },
    state: 'rejected',
    comment: 'We don’t cover personal electronics. IT has loaners for next time.',
  },
  {
    by: 'dana',
    title: 'Airport parking',
    category: 'transport',
    day: -22,
    merchant: 'Bayside Park & Fly',
    items: { 'Economy lot, 3 days': 54_00 },
    state: 'withdrawn',
  },
  {
    by: 'lee',
    title: 'Installer certification course',
    category: 'training',
    day: -9,
    merchant: 'Westgate Institute',
    items: { 'Two-day course': 650_00, 'Exam fee': 125_00 },
    state: 'approved',
    comment: 'Agreed in our last review.',
  },
  {
    by: 'dana',
    title: 'Train to the Fresno plant',
    category: 'travel',
    day: -7,
    merchant: 'Valley Rail',
    items: { 'Oakland-Fresno return': 86_00 },
    state: 'approved',
  },
  {
    by: 'lee',
    title: 'Trade show in Phoenix',
    category: 'travel',
    day: 12,
    items: { Estimate: 1200_00 },
    description: 'Three nights, meals and booth supplies.',
    state: 'with_finance',
  },
  {
    by: 'dana',
    title: 'Dinner with Aurora schools',
    category: 'meals',
    day: -5,
    merchant: 'Juniper Kitchen',
    items: { 'Dinner for 4': 168_40, Tip: 32_00 },
    state: 'changes_requested',
    comment: 'Please add who attended.',
  },
  {
    by: 'lee',
    title: 'Crew lunch',
    category: 'meals',
    day: -2,
    merchant: 'Taqueria del Sol',
    items: { 'Burrito x6': 77_70, 'Agua fresca x5': 18_50 },
    state: 'pending',
  },
  {
    by: 'dana',
    title: 'Printer paper',
    category: 'supplies',
    day: 0,
    merchant: 'Inkwell Office',
    items: { 'Letter, 5 reams': 21_99 },
    state: 'draft',
  },
  {
    by: 'dana',
    title: 'Hotel, client visit',
    category: 'lodging',
    day: -1,
    merchant: 'The Alder Hotel',
    items: { 'Room, 2 nights': 358_00, 'City tax': 54_00 },
    description: 'Two nights in Sacramento for the contract signing.',
    state: 'pending',
  },
];
