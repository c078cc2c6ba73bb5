import { getExpiryStatus } from './expiry';

test.each([
  [null, 7, 'valid'],
  ['2027-01-10', 7, 'expired'],
  ['2027-01-11', 7, 'expiring'],
  ['2027-01-18', 7, 'expiring'],
  ['2027-01-19', 7, 'valid'],
  ['2027-01-18', 0, 'expiring'],
  ['2027-02-10', 30, 'expiring'],
  ['2027-02-11', 30, 'valid'],
])(
  'on 2027-01-11, expiresAt %s with remindDaysBefore %i is %s',
  (expiresAt, remindDaysBefore, expected) => {
    expect(getExpiryStatus({ expiresAt, remindDaysBefore }, '2027-01-11')).toBe(expected);
  },
);
