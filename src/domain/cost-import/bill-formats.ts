export type BillFormatId =
  'focus' | 'google-cloud' | 'digitalocean' | 'openai' | 'github' | 'spreadsheet' | 'aws';

/** Column names are lower-case letters only, in order of preference. */
export interface BillFormat {
  id: BillFormatId;
  /** Null when the date column is named after the report's grouping, such as "Service". */
  dateColumns: readonly string[] | null;
  amountColumns: readonly string[];
  currencyColumns?: readonly string[];
  endColumns?: readonly string[];
  /** The column that tells a total from a charge. Without it, any cell can mark a total. */
  rowTypeColumns?: readonly string[];
  /** Must match a header cell as written, where the column names also fit a plain sheet. */
  headerPattern?: RegExp;
  /** Whether periods are UTC instants, so one that ends at midnight excludes that day. */
  hasUtcInstants?: boolean;
  /** Whether a row without an amount is normal. */
  hasIdleRows?: boolean;
  /** Applies when the file names no currency. */
  currency?: string;
}

/** The first format that matches a header is used. */
export const BILL_FORMATS: readonly BillFormat[] = [
  {
    id: 'focus',
    dateColumns: ['chargeperiodstart'],
    amountColumns: ['billedcost'],
    currencyColumns: ['billingcurrency'],
    endColumns: ['chargeperiodend'],
    hasIdleRows: true,
    hasUtcInstants: true,
  },
  {
    id: 'google-cloud',
    dateColumns: ['usagestartdate'],
    amountColumns: ['unroundedcost', 'cost'],
    currencyColumns: ['currency'],
    endColumns: ['usageenddate'],
    rowTypeColumns: ['costtype'],
    currency: 'USD',
  },
  {
    id: 'digitalocean',
    dateColumns: ['start'],
    amountColumns: ['usd'],
    endColumns: ['end'],
    hasUtcInstants: true,
    currency: 'USD',
  },
  {
    id: 'openai',
    dateColumns: ['starttimeiso'],
    amountColumns: ['amountvalue'],
    currencyColumns: ['amountcurrency'],
    endColumns: ['endtimeiso'],
    hasIdleRows: true,
    hasUtcInstants: true,
  },
  {
    id: 'github',
    dateColumns: ['date'],
    amountColumns: ['netamount'],
    headerPattern: /net_amount/i,
    currencyColumns: ['currency'],
    currency: 'USD',
  },
  {
    id: 'spreadsheet',
    dateColumns: ['date', 'paidon', 'paymentdate', 'billingdate', 'invoicedate', 'day', 'month'],
    amountColumns: ['amount', 'total', 'totalcost', 'totalcosts', 'cost', 'price', 'netamount'],
    currencyColumns: ['currency', 'currencycode', 'billingcurrency'],
  },
  {
    id: 'aws',
    dateColumns: null,
    amountColumns: ['totalcosts'],
    headerPattern: /costs\s*\(/i,
    hasIdleRows: true,
    currency: 'USD',
  },
];

export const BILL_FORMAT_LABELS: Record<BillFormatId, string> = {
  aws: 'AWS Cost Explorer',
  'google-cloud': 'Google Cloud',
  digitalocean: 'DigitalOcean',
  openai: 'OpenAI',
  github: 'GitHub',
  focus: 'FOCUS',
  spreadsheet: 'Spreadsheet',
};
