import * as z from 'zod';

export const isoInstant = z.iso.datetime({ offset: true });

/** What every answer made from a feed carries. */
export const feedAnswer = z.object({
  stale: z.boolean().describe('The feed could not be refreshed, and this is the last that it gave.'),
  generatedAt: isoInstant.describe('When the data was last known to be current.'),
});
export type FeedAnswer = z.infer<typeof feedAnswer>;

/** Repeats `generatedAt`. With a 304 it is newer than the one in the body that the caller holds. */
export const GENERATED_AT_HEADER = 'Generated-At';

/** A feed's HTML as plain structure. No markup reaches a client, and links are http or https. */
export const richText = z
  .array(
    z.object({
      kind: z.enum(['paragraph', 'heading', 'bullet']),
      spans: z.array(z.object({ text: z.string(), isStrong: z.boolean().optional(), url: z.string().optional() })),
    }),
  )
  .meta({ id: 'RichText' });
export type RichText = z.infer<typeof richText>;

export const errorAnswer = z
  .object({ error: z.object({ code: z.string(), message: z.string() }) })
  .meta({ id: 'Error' });
export type ErrorAnswer = z.infer<typeof errorAnswer>;
