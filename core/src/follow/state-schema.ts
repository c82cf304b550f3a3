import * as z from 'zod';
import { widgetRow } from '../api/widget.ts';

const followPhase = z.enum([
  'waiting',
  'travelling',
  /** The chosen stop is the next call. */
  'approaching',
  'arrived',
  'cancelled',
  'stopCancelled',
  /** Live data ended before an arrival was seen. */
  'expired',
]);
export type FollowPhase = z.infer<typeof followPhase>;

/** Everything that the pinned card, the Live Activity and the ongoing notification draw. Instants are Unix ms. */
export const followState = z.object({
  phase: followPhase,
  /** "08:23 to London Victoria". */
  trainName: z.string(),
  boardingName: z.string(),
  stopName: z.string(),
  /** "Your stop is next". */
  headline: z.string(),
  /** The departure until the train leaves, then the arrival at the stop. */
  row: widgetRow.omit({ expiresAt: true, accessibilityLabel: true }),
  /** The other end of the journey from the one in `row`. */
  caption: z.string(),
  /** Which part of a dividing train to travel in. */
  portionAdvice: z.string().nullable(),
  reason: z.string().nullable(),
  formerPlatform: z.string().nullable(),
  /** The delay at the call in `row`. Null if it is unknown. */
  lateMinutes: z.number().nullable(),
  departsAt: z.number().nullable(),
  arrivesAt: z.number().nullable(),
  isLive: z.boolean(),
  generatedAt: z.number(),
  /** `generatedAt` as HH:mm in Britain. */
  updatedTime: z.string(),
  /** When the follow ended, or when it will end unless newer data extends it. */
  endsAt: z.number(),
  hasEnded: z.boolean(),
});
export type FollowState = z.infer<typeof followState>;
