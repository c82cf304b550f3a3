import * as z from 'zod';
import { feedAnswer } from './common.ts';
import { callingPoint, serviceDetail } from './service.ts';

export const serviceChanges = feedAnswer
  .extend({
    changes: serviceDetail.partial().describe('The fields that differ.'),
    pointChanges: z.array(callingPoint.partial()).describe('The fields that differ in each calling point, in order.'),
  })
  .meta({ id: 'ServiceChanges', description: 'How a service differs from the edition that the caller holds.' });
export type ServiceChanges = z.infer<typeof serviceChanges>;
