import { BillError, type Bill, type BillOptions } from './bill';
import { createBillBuilder } from './bill-builder';
import { findBillLayout } from './find-bill-layout';
import { readBillRow } from './read-bill-row';
import { readCsvChunks } from './read-csv-chunks';

/** `reason` is shown to the user. */
export type ParsedCostCsv = ({ ok: true } & Bill) | { ok: false; reason: string };

/** Sums a provider's billing CSV by month and currency. */
export function parseCostCsv(text: string, options: BillOptions): ParsedCostCsv {
  const steps = parseCostCsvInSteps(text, options);
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}

/** `parseCostCsv` in short steps, each of which yields the fraction of `text` read so far. */
export function* parseCostCsvInSteps(
  text: string,
  options: BillOptions,
): Generator<number, ParsedCostCsv> {
  try {
    const layout = findBillLayout(text);
    const builder = createBillBuilder(layout, options);
    for (const { rows, firstRowNumber, progress } of readCsvChunks(text, layout.delimiter)) {
      rows.forEach((cells, index) => {
        const rowNumber = firstRowNumber + index;
        const row = rowNumber > layout.headerRowNumber && readBillRow(cells, rowNumber, layout);
        if (row) builder.addRow(row);
      });
      yield progress;
    }
    return { ok: true, ...builder.buildBill() };
  } catch (error) {
    if (error instanceof BillError) return { ok: false, reason: error.message };
    throw error;
  }
}
