/** What the stand-in store sells. No money moves, and production refuses its receipts. */
export const TEST_OFFERS = [
  { id: 'pro_monthly', period: 'month', days: 30, price: '$4.99' },
  { id: 'pro_yearly', period: 'year', days: 365, price: '$39.99' },
] as const;

export const TEST_PURCHASE_STATES = ['active', 'cancelled', 'refunded'] as const;

export type TestPurchase = {
  /** A uuid that the app makes when the user buys. */
  id: string;
  offerId: (typeof TEST_OFFERS)[number]['id'];
  state: (typeof TEST_PURCHASE_STATES)[number];
};

export function testReceipt({ id, offerId, state }: TestPurchase): string {
  return JSON.stringify({ id, offerId, state });
}
