import { readFileSync } from 'node:fs';

import type { Bill } from '@/domain/cost-import/bill';
import { parseCostCsv } from '@/domain/cost-import/parse-cost-csv';

export const US_OPTIONS = { defaultCurrency: 'USD', locale: 'en-US' };

/** Reads `test/bills/<name>.csv`. The working directory is the project's root. */
export function readBillFixture(name: string): string {
  return readFileSync(`test/bills/${name}.csv`, 'utf8');
}

export function parseValidBill(text: string, options = US_OPTIONS): Bill {
  const result = parseCostCsv(text, options);
  if (!result.ok) throw new Error(`parseCostCsv rejected the text: ${result.reason}`);
  return result;
}

/** Returns a sheet with the columns Date and Amount. */
export function buildSheet(...rows: string[]): string {
  return ['Date,Amount', ...rows].join('\n');
}

/** Returns a FOCUS file whose rows of 0.004 USD cycle through 28 days of each month of 2026. */
export function buildFocusCsv(rowCount: number): string {
  const formatTwoDigits = (value: number) => String(value).padStart(2, '0');
  const rows = Array.from({ length: rowCount }, (_, index) => {
    const month = formatTwoDigits((index % 12) + 1);
    const date = `2026-${month}-${formatTwoDigits((Math.floor(index / 12) % 28) + 1)}`;
    return `0.00400000000,USD,Usage,"Requests, tier 1",${date}T11:00:00Z,${date}T10:00:00Z,0.004,NULL,us-east-1,bucket-${index},Object Storage,"{""env"": ""prod""}"`;
  });
  const header =
    'BilledCost,BillingCurrency,ChargeCategory,ChargeDescription,ChargePeriodEnd,ChargePeriodStart,EffectiveCost,PricingCategory,RegionId,ResourceId,ServiceName,Tags';
  return [header, ...rows].join('\n');
}
