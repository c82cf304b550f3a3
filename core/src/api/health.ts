import * as z from 'zod';

const feedHealth = z
  .object({
    state: z
      .enum(['off', 'waiting', 'ok', 'failing'])
      .describe('"off" has no key; "waiting" has yet to be heard from.'),
    ageSeconds: z.number().nullable().describe('Since its last good answer.'),
    problem: z.string().nullable(),
    ingest: z
      .object({
        isHere: z.boolean().describe('This is the server that reads the stream.'),
        messages: z.number(),
        unreadable: z.number().describe('Messages and items that were skipped.'),
      })
      .optional()
      .describe('Only for the Push Port. The counts are of all servers together.'),
  })
  .meta({ id: 'FeedHealth' });
export type FeedHealth = z.infer<typeof feedHealth>;

export const healthAnswer = z.object({
  status: z.literal('ok'),
  feeds: z.record(z.string(), feedHealth).describe("By the prefix of each feed's settings."),
});
