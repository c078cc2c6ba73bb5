export interface Money {
  amountMinor: number;
  currency: string;
}

/** Minor units by ISO 4217 code. Amounts in different currencies are never added. */
export type TotalsByCurrency = Record<string, number>;

export function sumByCurrency(amounts: readonly Money[]): TotalsByCurrency {
  const totals: TotalsByCurrency = {};
  for (const { currency, amountMinor } of amounts) {
    totals[currency] = (totals[currency] ?? 0) + amountMinor;
  }
  return totals;
}

/** Lists the totals in the order of their currency codes. */
export function listTotals(totals: TotalsByCurrency): Money[] {
  return Object.keys(totals)
    .sort()
    .map((currency) => ({ currency, amountMinor: totals[currency] ?? 0 }));
}
