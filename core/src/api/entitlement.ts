import * as z from 'zod';
import { isoInstant } from './common.ts';

export const INSTALL_ID_HEADER = 'x-install-id';

/** An App Store transaction with its certificate chain is about 6 kB. */
const MAX_TOKEN_LENGTH = 20_000;

export const installIdHeaders = z.object({
  [INSTALL_ID_HEADER]: z
    .guid('must be a UUID')
    .toLowerCase()
    .describe('A random UUID that the app creates on its first launch.'),
});

export const storeName = z.enum(['apple', 'google']);
export type StoreName = z.infer<typeof storeName>;

export const receipt = z
  .object({
    store: storeName,
    productId: z.string().min(1).max(200),
    purchaseToken: z
      .string()
      .min(1)
      .max(MAX_TOKEN_LENGTH)
      .describe("The App Store's signed transaction (JWS), or Google Play's purchase token."),
  })
  .meta({ id: 'Receipt' });
export type Receipt = z.infer<typeof receipt>;

export const entitlement = z
  .object({
    isPro: z.boolean(),
    expiresAt: isoInstant.nullable().describe('The end of the paid or grace period. Null unless `isPro`.'),
  })
  .meta({ id: 'Entitlement' });
export type Entitlement = z.infer<typeof entitlement>;
