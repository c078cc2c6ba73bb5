import Papa from 'papaparse';

import {
  buildFocusCsv,
  buildSheet,
  parseValidBill,
  readBillFixture,
  US_OPTIONS,
} from '../../../test/bill-fixtures';
import { parseCostCsv } from './parse-cost-csv';

const GERMAN_OPTIONS = { defaultCurrency: 'EUR', locale: 'de-DE' };

function listTotals(text: string, options = US_OPTIONS): string[] {
  return parseValidBill(text, options).totals.map(
    ({ month, currency, amountMinor }) => `${month} ${currency} ${amountMinor}`,
  );
}

function convertToDecimalCommas(text: string): string {
  const swapSeparators = (cell: string) =>
    cell.replace(/[.,]/g, (mark) => (mark === '.' ? ',' : '.'));
  const rows = Papa.parse<string[]>(text, { delimiter: ',' }).data.map((cells) =>
    cells.map((cell) => (/^[-$\d.,E]+$/.test(cell) ? swapSeparators(cell) : cell)),
  );
  return Papa.unparse(rows, { delimiter: ';' });
}

describe.each([
  ['focus', ['2026-11 USD 3621', '2026-12 EUR 1235', '2026-12 USD 125050'], '2026-12-18'],
  ['aws', ['2026-11 USD 5872', '2026-12 USD 6200', '2027-01 USD 2728'], '2027-01-31'],
  ['google-cloud', ['2026-12 USD 3954'], '2026-12-31'],
  ['digitalocean', ['2026-12 USD 106801'], '2026-12-31'],
  ['openai', ['2026-12 USD 135', '2027-01 USD 780'], '2027-01-03'],
  ['github', ['2026-12 USD 329', '2027-01 USD 245'], '2027-01-04'],
  [
    'spreadsheet',
    ['2026-10 USD -1500', '2026-11 EUR 2450', '2026-11 USD 1999', '2026-12 USD 122409'],
    '2026-12-21',
  ],
])('%s', (formatId, expectedTotals, expectedLastDay) => {
  const text = readBillFixture(formatId);

  test('is recognized by its header', () => {
    expect(parseValidBill(text).formatId).toBe(formatId);
  });

  test('ends on its last covered day', () => {
    expect(parseValidBill(text).totals.at(-1)?.coverage.end).toBe(expectedLastDay);
  });

  test('ignores the currency and locale of the device', () => {
    expect(listTotals(text, GERMAN_OPTIONS)).toEqual(expectedTotals);
  });

  test.each([
    ['as downloaded', text],
    ['with a BOM', `\ufeff${text}`],
    ['with CRLF', text.replaceAll('\n', '\r\n')],
    ['with CR', text.replaceAll('\n', '\r')],
    ['with a title', `Costs, all projects\n\n${text}`],
    ['with empty rows', text.replaceAll('\n', '\n\n,,\n')],
    ['in upper case', text.toUpperCase()],
    ['in lower case', text.toLowerCase()],
    ['with semicolons and decimal commas', convertToDecimalCommas(text)],
  ])('gives its totals %s', (_, variant) => {
    expect(listTotals(variant)).toEqual(expectedTotals);
  });
});

describe('sums', () => {
  test('rounds once', () => {
    const text = buildSheet(...Array<string>(1000).fill('2027-01-05,0.004'));
    expect(listTotals(text)).toEqual(['2027-01 USD 400']);
  });

  test.each([
    ['1.0050', 'USD', 101],
    ['-0.004', 'USD', 0],
    ['1200.5', 'JPY', 1201],
    ['1.2345', 'KWD', 1235],
  ])('rounds %s %s to %i minor units', (amount, currency, expected) => {
    const { totals } = parseValidBill(`date,amount,currency\n2027-01-05,${amount},${currency}`);
    expect(totals[0]?.amountMinor).toBe(expected);
  });

  test('reads every row of 50,000', () => {
    const { totals, rowCount } = parseValidBill(buildFocusCsv(50_000));
    expect([rowCount, totals[0]?.amountMinor, totals[11]?.amountMinor]).toEqual([
      50_000, 1667, 1666,
    ]);
  });

  test('sums the total of a sheet that also has a net amount', () => {
    const text = 'Date;Net amount;VAT;Total\n05.01.2027;100,00;19,00;119,00';
    expect(listTotals(text, GERMAN_OPTIONS)).toEqual(['2027-01 EUR 11900']);
  });

  test('skips an undated total', () => {
    expect(listTotals(buildSheet('2027-01-05,5', 'Total 2027,5'))).toEqual(['2027-01 USD 500']);
  });

  test('lists the dated rows that have no amount', () => {
    expect(parseValidBill(buildSheet('2027-01-05,5', '2027-01-06,')).blankRowNumbers).toEqual([3]);
  });
});

describe('undated Google Cloud charges', () => {
  const header = 'Project name,Cost type,Usage start date,Unrounded Cost ($)';
  const usageRow = 'shop,Usage,2026-12-01,100.00';
  const taxRow = 'shop,Tax,,8.00';

  test.each([
    ['in a project whose name contains "total"', [usageRow, 'total-fitness,Tax,,8.00']],
    ['above the usage', [taxRow, usageRow]],
  ])('counts a tax %s', (_, rows) => {
    const text = [header, ...rows, ',Total,,108.00'].join('\n');
    expect(listTotals(text)).toEqual(['2026-12 USD 10800']);
  });

  test('counts a tax below late usage in the month of the invoice', () => {
    const text = [header, usageRow, 'shop,Usage,2026-11-30,0.05', taxRow].join('\n');
    expect(listTotals(text)).toEqual(['2026-11 USD 5', '2026-12 USD 10800']);
  });
});

describe('amounts', () => {
  test.each([
    ['$3.11', 'USD 311'],
    ['($3.11)', 'USD -311'],
    ['−3.11', 'USD -311'],
    ['1\u202f234,56 €', 'EUR 123456'],
    ['CHF 1’234.50', 'CHF 123450'],
    ['₹1,23,456.00', 'INR 12345600'],
    ['1.5E+2', 'USD 15000'],
    ['￥１２００', 'JPY 1200'],
  ])('reads %s as %s', (amount, expected) => {
    expect(listTotals(buildSheet(`2027-01-05,"${amount}"`))).toEqual([`2027-01 ${expected}`]);
  });

  test.each([
    ['a later decimal comma', 'date;amount\n2027-01-05;1.234\n2027-01-06;0,50', 'en-US', 123450],
    ['a later decimal point', 'date;amount\n2027-01-05;1.234\n2027-01-06;0.50', 'de-DE', 173],
    ['semicolons in a German locale', 'date;amount\n2027-01-05;1.234', 'de-DE', 123400],
    ['commas in an English locale', 'date,amount\n2027-01-05,1.234', 'en-US', 123],
  ])('resolves 1.234 by %s', (_, text, locale, expected) => {
    expect(listTotals(text, { ...US_OPTIONS, locale })).toEqual([`2027-01 USD ${expected}`]);
  });
});

describe('currencies', () => {
  test.each([
    ['date,amount\n2027-01-05,5', 'EUR', 'EUR', 'EUR'],
    ['date,amount\n2027-01-05,$5', 'CAD', 'CAD', 'CAD'],
    ['date,amount\n2027-01-05,$5', 'EUR', 'USD', 'USD'],
    ['date,Amount (GBP)\n2027-01-05,5', 'EUR', 'GBP', null],
    ['Date,Cost,BillingCurrency\n2027-01-05,5,GBP', 'EUR', 'GBP', null],
    ['Date,Net amount\n2027-01-05,5', 'EUR', 'EUR', 'EUR'],
    ['Currency,AUD\nUsage start date,Unrounded Cost ($)\n2027-01-05,5', 'EUR', 'AUD', null],
  ])('reads %j with the default %s as %s', (text, defaultCurrency, currency, assumedCurrency) => {
    expect(parseValidBill(text, { ...US_OPTIONS, defaultCurrency })).toMatchObject({
      totals: [{ currency }],
      assumedCurrency,
    });
  });
});

describe('dates', () => {
  test.each([
    ['2027/3/4', '2027-03-04'],
    ['20270304', '2027-03-04'],
    ['04.03.2027', '2027-03-04'],
    ['4-Mar-27', '2027-03-04'],
    ['Thu, March 4th, 2027', '2027-03-04'],
    ['3/25/27 11:30 PM', '2027-03-25'],
    ['03/03/2027', '2027-03-03'],
    ['2027-03-31T23:30:00-08:00', '2027-03-31'],
    ['Feb 2028', '2028-02-29'],
  ])('reads %s as covering through %s', (date, expected) => {
    expect(parseValidBill(buildSheet(`"${date}",5`)).totals[0]?.coverage.end).toBe(expected);
  });

  test.each([
    ['25/04/2027', ['2027-04 USD 700']],
    ['04/25/2027', ['2027-03 USD 500', '2027-04 USD 200']],
  ])('takes the order of 03/04/2027 from a later %s', (laterDate, expected) => {
    expect(listTotals(buildSheet('03/04/2027,5', `${laterDate},2`))).toEqual(expected);
  });

  test("uses the UTC month of a provider's timestamp", () => {
    expect(listTotals('start,USD\n2026-12-31 16:00:00 -0800,$5.00')).toEqual(['2027-01 USD 500']);
  });

  test('ends a daily AWS report on its last row', () => {
    const text = 'Service,Total costs($)\n2026-12-30,1\n2026-12-31,1\n2027-01-01,1';
    expect(parseValidBill(text).totals[1]?.coverage.end).toBe('2027-01-01');
  });
});

describe('errors', () => {
  test.each([
    [buildSheet('', '03/04/2027,5'), 'Row 3: “03/04/2027” is ambiguous'],
    [
      buildSheet('13/04/2027,5', '04/13/2027,5', '03/04/2027,5'),
      'Row 4: “03/04/2027” is ambiguous',
    ],
    [buildSheet('2027-02-30,5'), 'Row 2: “2027-02-30” isn’t a date'],
    [buildSheet(',5'), 'Row 2: the amount has no date'],
    [buildSheet('2027-01-05,n/a'), 'Row 2: “n/a” isn’t an amount'],
    [buildSheet('2027-01-05,1.2k'), 'Row 2: “1.2k” isn’t an amount'],
    [buildSheet('2027-01-05,1.2.3'), 'Row 2: “1.2.3” isn’t an amount'],
    [buildSheet('2027-01-05,1e-999999999'), 'Row 2: “1e-999999999” isn’t an amount'],
    [buildSheet('#REF!,#REF!'), 'Row 2: “#REF!” isn’t an amount'],
    [buildSheet('2027-01-05,12,50'), 'Row 2: it has more cells than the header'],
    ['date,amount,note\n2027-01-05,12,50,', 'Row 2: it has more cells than the header'],
    [buildSheet('2027-01-05,5', '2027-01-06,"5'), 'Row 3: a quotation mark'],
    ['date;amount\n2027-01-05;1,234', 'Row 2: “1,234” is ambiguous'],
    ['date,amount,currency\n2027-01-05,5,dollars', 'Row 2: “dollars” isn’t a currency'],
    ['date,amount (cents)\n2027-01-05,500', 'Row 1: “cents” isn’t a currency'],
    ['date,amount,currency\n2027-01-05,€5,USD', 'Row 2: the amount is in both USD and EUR'],
    ['start_time_iso,amount_value\n2027-01-05,5', 'Row 2: the amount has no currency'],
    ['date,item,amount\n2027-01-31,Total,5', 'Row 2: a total with a date could count twice'],
    ['date,Amount (USD),Amount (EUR)\n2027-01-05,5,4', 'Row 1: two columns are named “Amount”'],
    [buildSheet('2027-01-05,1e20'), 'The USD total for 2027-01 is too large'],
    [buildSheet(), 'This file has no charges'],
    ['Period,Total costs\n2027-01,5', 'No date and amount columns were found'],
    ['name,email\nAda,ada@example.com', 'No date and amount columns were found'],
    ['PK\u0003\u0004\0\0', 'This isn’t a UTF-8 CSV file'],
    [
      'date;amount\n2027-01-05;12,50 \ufffd',
      'Row 2: “12,50 \ufffd” has a character that isn’t UTF-8',
    ],
    ['date;amount (\ufffd)\n2027-01-05;12,50', 'Row 1: “\ufffd” has a character that isn’t UTF-8'],
    ['', 'This file is empty'],
  ])('rejects %j with "%s"', (text, reason) => {
    expect(parseCostCsv(text, US_OPTIONS)).toEqual({
      ok: false,
      reason: expect.stringContaining(reason),
    });
  });

  test('counts rows, not lines, across chunks', () => {
    const rows = '2027-01-05,5,"one\r\ntwo"\r\n'.repeat(10_000);
    expect(parseCostCsv(`date,amount,note\r\n${rows}2027-01-05,x,`, US_OPTIONS)).toMatchObject({
      reason: expect.stringContaining('Row 10002:'),
    });
  });
});
