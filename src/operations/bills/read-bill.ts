import type { BillOptions } from '@/domain/cost-import/bill';
import { parseCostCsvInSteps, type ParsedCostCsv } from '@/domain/cost-import/parse-cost-csv';
import { yieldToEventLoop } from '@/platform/yield-to-event-loop';

export const MAX_BILL_MEGABYTES = 25;
export const MAX_BILL_BYTE_COUNT = MAX_BILL_MEGABYTES * 1024 * 1024;

interface ReadBillOptions extends BillOptions {
  signal: AbortSignal;
  /** Called with each new whole percentage. */
  onProgress: (percent: number) => void;
}

/** Lets touches and renders run between steps. Resolves to null once `signal` is aborted. */
export async function readBill(
  bytes: Uint8Array,
  { signal, onProgress, ...options }: ReadBillOptions,
): Promise<ParsedCostCsv | null> {
  await yieldToEventLoop();
  // Invalid bytes become U+FFFD, which is harmless in the columns that are not read.
  const steps = parseCostCsvInSteps(new TextDecoder().decode(bytes), options);
  let reportedPercent = 0;

  while (!signal.aborted) {
    const step = steps.next();
    if (step.done) return step.value;
    const percent = Math.floor(step.value * 100);
    if (percent > reportedPercent) onProgress(percent);
    reportedPercent = percent;
    await yieldToEventLoop();
  }
  return null;
}
