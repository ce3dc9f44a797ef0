import { addDays, type Day, dayAt, type Instant } from '@/domain/days';

type DayGroup = 'today' | 'yesterday' | 'earlier';

export interface GroupedEntry<Entry> {
  entry: Entry;
  /** Set only on the first entry of each group. */
  heading: DayGroup | null;
}

/** `entries` must be sorted by `at`, newest first. */
export function groupEntries<Entry extends { at: Instant }>(
  entries: Entry[],
  now: Instant,
  utcOffsetMinutes: number,
): GroupedEntry<Entry>[] {
  const today = dayAt(now, utcOffsetMinutes);
  const getGroup = ({ at }: Entry): DayGroup => getDayGroup(dayAt(at, utcOffsetMinutes), today);
  return entries.map((entry, index) => {
    const previous = entries[index - 1];
    const isFirstInGroup = !previous || getGroup(previous) !== getGroup(entry);
    return { entry, heading: isFirstInGroup ? getGroup(entry) : null };
  });
}

function getDayGroup(day: Day, today: Day): DayGroup {
  if (day >= today) return 'today';
  return day === addDays(today, -1) ? 'yesterday' : 'earlier';
}
