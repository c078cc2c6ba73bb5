import { openDeviceSqlDriver } from './device-sql-driver';

const mockStatement = { executeForRawResultAsync: jest.fn(), finalizeAsync: jest.fn() };

jest.mock('expo-sqlite', () => ({
  openDatabaseAsync: async () => ({ prepareAsync: async () => mockStatement }),
}));

beforeEach(() => {
  jest.resetAllMocks();
  mockStatement.executeForRawResultAsync.mockResolvedValue({ getAllAsync: async () => [[1, 'a']] });
  mockStatement.finalizeAsync.mockResolvedValue(undefined);
});

test('binds the parameters and returns rows as arrays', async () => {
  const driver = await openDeviceSqlDriver();
  expect(await driver.query('select ?, ?', [1, 'a'])).toEqual([[1, 'a']]);
  expect(mockStatement.executeForRawResultAsync).toHaveBeenCalledWith([1, 'a']);
});

test('finalizes a statement that fails, and reports the statement error', async () => {
  mockStatement.executeForRawResultAsync.mockRejectedValue(new Error('database or disk is full'));
  mockStatement.finalizeAsync.mockRejectedValue(new Error('Error finalizing statement'));
  const driver = await openDeviceSqlDriver();
  await expect(driver.query('insert', [])).rejects.toThrow('database or disk is full');
  expect(mockStatement.finalizeAsync).toHaveBeenCalledTimes(1);
});
