import Papa from 'papaparse';

import { SERVICE_CATEGORY_LABELS } from '@/domain/catalog/catalog';
import { compareStrings } from '@/domain/compare-strings';
import type { DateRange } from '@/domain/dates/calendar-date';
import { UserFacingError } from '@/domain/errors';
import { formatDecimalAmount } from '@/domain/money/format-money';
import type { Charge } from '@/domain/spend/spend-types';
import type { FileSharing } from '@/platform/files/file-sharing';

import type { ChargeDetails } from '../costs/load-spend';

const COLUMNS = 'Date Project Service Category Plan Kind Amount Currency Note'.split(' ');
/** Without it, Excel reads UTF-8 in the system's code page. */
const BYTE_ORDER_MARK = '\ufeff';
/** Papa Parse's default pattern misses a cell that has more than one line. */
const FORMULA_PATTERN = /^[=+\-@\t\r]/;

export interface CostExport {
  charges: readonly Charge[];
  details: ChargeDetails;
  range: DateRange;
}

/** Shares `charges` as a CSV file, oldest first. */
export async function exportCosts(
  fileSharing: FileSharing,
  { charges, details, range }: CostExport,
): Promise<void> {
  if (charges.length === 0) throw new UserFacingError('No charges to export in this range.');
  const data = [...charges]
    .sort((first, second) => compareStrings(first.date, second.date))
    .map((charge) => listCells(charge, details));
  const text = Papa.unparse({ fields: COLUMNS, data }, { escapeFormulae: FORMULA_PATTERN });

  await fileSharing.shareFile({
    name: `stacktally-costs-${range.start}-to-${range.end}.csv`,
    bytes: new TextEncoder().encode(`${BYTE_ORDER_MARK}${text}\r\n`),
  });
}

function listCells(charge: Charge, { sources, plansById, paymentsById }: ChargeDetails): string[] {
  const source = sources.get(charge.projectServiceId);
  const payment = paymentsById.get(charge.paymentId ?? '');
  return [
    charge.date,
    source?.project.name ?? '',
    source?.service.name ?? '',
    source ? SERVICE_CATEGORY_LABELS[source.service.category] : '',
    plansById.get(charge.planId ?? '')?.name ?? '',
    payment?.kind ?? 'estimate',
    formatDecimalAmount(charge.amountMinor, charge.currency),
    charge.currency,
    payment?.note ?? '',
  ];
}
