import { buildFocusCsv, US_OPTIONS } from '../../../test/bill-fixtures';
import { readBill } from './read-bill';

const bytes = new TextEncoder().encode(buildFocusCsv(1000));

test('reports rising progress up to 100', async () => {
  const percents: number[] = [];
  const { signal } = new AbortController();

  await readBill(bytes, { ...US_OPTIONS, signal, onProgress: (percent) => percents.push(percent) });

  expect(percents.length).toBeGreaterThan(5);
  expect(percents).toEqual([...new Set(percents)].sort((first, second) => first - second));
  expect(percents.at(-1)).toBe(100);
});

test('lets a timer cancel it between two steps', async () => {
  const controller = new AbortController();
  const onProgress = jest.fn(() => setTimeout(() => controller.abort(), 0));

  const result = await readBill(bytes, { ...US_OPTIONS, signal: controller.signal, onProgress });

  expect(result).toBeNull();
  expect(onProgress).toHaveBeenCalledTimes(1);
});

test('reads a Windows-1252 file whose dates and amounts are ASCII', async () => {
  const latinBytes = Buffer.from('date,note,amount\n2027-01-05,Café,5', 'latin1');
  const { signal } = new AbortController();

  const result = await readBill(latinBytes, { ...US_OPTIONS, signal, onProgress: jest.fn() });

  expect(result).toMatchObject({ totals: [{ amountMinor: 500 }] });
});
