import * as z from 'zod';

export const plan = z
  .object({
    productId: z.string().describe('The same in both stores. The store supplies the price.'),
    period: z.enum(['month', 'year']),
  })
  .meta({ id: 'Plan' });
export type Plan = z.infer<typeof plan>;

export const plansAnswer = z.object({
  plans: z.array(plan),
  termsUrl: z.string().nullable().describe('Null only on a server with no store configured.'),
  privacyUrl: z.string().nullable().describe('Null only on a server with no store configured.'),
});
export type PlansAnswer = z.infer<typeof plansAnswer>;
