import type { Offer } from '../use-catalogue';

const MONTHS_PER_YEAR = 12;

/** The yearly plan's saving on twelve monthly payments, rounded down. Null if there is none or a price is unknown. */
export function getYearlySavingPercent(offers: readonly Pick<Offer, 'period' | 'price'>[]): number | null {
  const yearlyPrice = offers.find(({ period }) => period === 'year')?.price;
  const monthlyPrice = offers.find(({ period }) => period === 'month')?.price;
  if (!yearlyPrice || !monthlyPrice) return null;
  const percent = Math.floor(100 * (1 - yearlyPrice / (monthlyPrice * MONTHS_PER_YEAR)));
  return percent > 0 ? percent : null;
}
