import * as z from 'zod';
import { feedAnswer } from './common.ts';
import { trainSummary } from './service.ts';

export const trainsAnswer = feedAnswer.extend({ trains: z.array(trainSummary) });
export type TrainsAnswer = z.infer<typeof trainsAnswer>;

/** A headcode such as 1A23, however it was typed. Null for any other text. */
export function parseHeadcode(text: string): string | null {
  const headcode = text.replace(/\s/g, '').toUpperCase();
  return /^\d[A-Z]\d\d$/.test(headcode) ? headcode : null;
}
