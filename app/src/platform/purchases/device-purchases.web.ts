import type { PurchasesService } from './types';

/** A browser has no store. */
export const devicePurchases: PurchasesService | null = null;
