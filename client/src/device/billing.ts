/** `price` is the full amount billed each period, as the store writes it. */
export type Offer = { id: string; period: 'month' | 'year'; price: string };

/** The store's proof of a purchase. Only the server can turn one into Pro. */
export type Receipt = string;

export type Billing = {
  getOffers: () => Promise<Offer[]>;
  /** Null when the user cancels. Rejects when the payment fails. */
  buy: (id: string) => Promise<Receipt | null>;
  restore: () => Promise<Receipt[]>;
  /** Opens the store's subscription page, and returns any receipts that changed there. */
  manage: () => Promise<Receipt[]>;
};

/** The app's own store, for this account. None is wired in: see docs/companion.md. */
export const storeBilling: (userId: string) => Billing | null = () => null;
