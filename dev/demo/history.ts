import type { DemoRequest } from './requests';

type Row = [
  ageDays: number,
  submitter: DemoRequest['submitter'],
  title: string,
  category: string,
  merchant: string,
  amountMinor: number,
];

const ROWS: Row[] = [
  [158, 'lee', 'Torque wrench set', 'supplies', 'Ironside Tools', 264_90],
  [131, 'dana', 'Flight to Portland', 'travel', 'Summit Air', 386_00],
  [124, 'dana', 'Hotel in Portland', 'lodging', 'The Burnside Inn', 452_80],
  [97, 'lee', 'Fall protection course', 'training', 'Westgate Institute', 540_00],
  [72, 'dana', 'Shade analysis license', 'software', 'Heliograph', 299_00],
  [66, 'lee', 'Motel, Redding job', 'lodging', 'Shasta Motor Lodge', 712_40],
  [43, 'dana', 'Lunch with the inspector', 'meals', 'Juniper Kitchen', 64_75],
  [37, 'lee', 'Van rental', 'transport', 'Eastbay Rentals', 418_20],
];

/** Paid requests from earlier months, for the Dashboard's charts. */
export const PAST_REQUESTS = ROWS.map(
  ([ageDays, submitter, title, category, merchant, amountMinor]): DemoRequest => ({
    ageDays,
    submitter,
    title,
    category,
    merchant,
    items: { [title]: amountMinor },
    state: 'paid',
  }),
);
