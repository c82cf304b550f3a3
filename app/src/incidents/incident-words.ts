import type { Incident } from '@train-times/core/api/incidents';
import { DAY_MS, type Instant } from '@train-times/core/time/instant';
import { railClock, railDate } from '@train-times/core/time/rail-time';
import type { Tone } from '../ui/theme';

const NEAR_DAYS: Record<number, string> = { '-1': 'yesterday', 0: 'today', 1: 'tomorrow' };
/** Further off than this, a date needs its year. */
const FAR_DAYS = 180;
/** The feed's way to say "all day". */
const WHOLE_DAY_TIMES = ['00:00', '23:59'];

const capitalised = (words: string) => words.charAt(0).toUpperCase() + words.slice(1);

/** TfL's "Part Suspended, Severe Delays" as "Part suspended, severe delays". */
export const sentenceCase = (words: string): string => capitalised(words.toLowerCase());

function dayOf(at: Instant, now: Instant): string {
  const day = new Date(railDate(at));
  const daysAhead = (day.getTime() - Date.parse(railDate(now))) / DAY_MS;
  const [weekday, date, month, year] = day.toUTCString().split(/,? 0?/);
  return NEAR_DAYS[daysAhead] ?? [weekday, date, month, ...(Math.abs(daysAhead) > FAR_DAYS ? [year] : [])].join(' ');
}

function momentOf(at: Instant, now: Instant): string {
  const time = railClock(at);
  return WHOLE_DAY_TIMES.includes(time) ? dayOf(at, now) : `${time} ${dayOf(at, now)}`;
}

export const startingWords = ({ start }: Incident, now: Instant): string => `Starting ${dayOf(Date.parse(start), now)}`;

/** "Since 06:58 today", "Tomorrow", "Sat 6 Dec to Mon 8 Dec". */
export function datesOf({ start, end }: Incident, now: Instant): string {
  const from = momentOf(Date.parse(start), now);
  if (end === null) return `${Date.parse(start) > now ? 'From' : 'Since'} ${from}`;
  const to = momentOf(Date.parse(end), now);
  return capitalised(from === to ? from : `${from} to ${to}`);
}

/** A severe incident gets a second badge, so that severity never depends on colour alone. */
export function getBadges({ planned, impact }: Incident): { label: string; tone: Tone }[] {
  const kindBadge = { label: planned ? 'Planned' : 'Unplanned', tone: planned ? 'muted' : 'warning' } as const;
  return impact === 'severe' ? [{ label: 'Major', tone: 'bad' }, kindBadge] : [kindBadge];
}
