import { SECOND_MS, type Instant } from '@train-times/core/time/instant';

const NUMBERS = 10_000_000;
/** On a topic with several partitions, a missing message is usually just behind. */
const GRACE_MS = 2 * SECOND_MS;
const MAX_GAPS = 10_000;

export interface Gap {
  /** The numbers not yet seen, from `from` up to but without `to`. An empty range is a loss that nothing can fill. */
  readonly from: number;
  readonly to: number;
  /** When the message after it was sent. Only a snapshot taken since makes up for it. */
  readonly lostAt: Instant;
  readonly overdueAt: Instant;
}

/** What has and has not been seen of Darwin's numbered messages. */
export interface Sequence {
  newest: { readonly number: number; readonly sentAt: Instant } | null;
  /** The oldest first. */
  gaps: Gap[];
}

const unfillable = (lostAt: Instant): Gap => ({ from: 0, to: 0, lostAt, overdueAt: 0 });

function isNewest({ newest }: Sequence, number: number, sentAt: Instant): boolean {
  if (!newest) return true;
  const step = (number - newest.number + NUMBERS) % NUMBERS;
  return step === 1 || sentAt > newest.sentAt || (sentAt === newest.sentAt && step > 0 && step < NUMBERS / 2);
}

function fillGap(gaps: Gap[], number: number): void {
  const index = gaps.findIndex(({ from, to }) => from <= number && number < to);
  const gap = gaps[index];
  if (!gap) return;
  const rest = [
    { ...gap, to: number },
    { ...gap, from: number + 1 },
  ];
  gaps.splice(index, 1, ...rest.filter(({ from, to }) => from < to));
}

/** Numbers rise by one, and go back to 0 when they run out or Darwin restarts. Any other step is a loss. */
export function noteNumber(sequence: Sequence, number: number, sentAt: Instant, now: Instant): void {
  if (!isNewest(sequence, number, sentAt)) {
    fillGap(sequence.gaps, number);
    return;
  }
  const { newest } = sequence;
  sequence.newest = { number, sentAt };
  const from = newest && number > newest.number ? newest.number + 1 : 0;
  if (from === number) return;
  if (!newest || sequence.gaps.length >= MAX_GAPS) sequence.gaps = [unfillable(sentAt)];
  else sequence.gaps.push({ from, to: number, lostAt: sentAt, overdueAt: now + GRACE_MS });
}
