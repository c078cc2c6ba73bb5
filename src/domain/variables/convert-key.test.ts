import { convertToVariableKey } from './convert-key';

test.each([
  ['db.host', 'DB_HOST'],
  ['api-key', 'API_KEY'],
  ['apiKey', 'API_KEY'],
  ['databaseURL', 'DATABASE_URL'],
  ['oauth2ClientId', 'OAUTH2_CLIENT_ID'],
  ['2FA_ISSUER', '_2FA_ISSUER'],
  ['Logging__Level', 'LOGGING__LEVEL'],
  ['S3BUCKET', 'S3BUCKET'],
])('converts %s to %s', (key, expectedKey) => {
  expect(convertToVariableKey(key)).toBe(expectedKey);
});
