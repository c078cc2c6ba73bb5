import { createHash } from 'node:crypto';

import { isLikelySecret } from './detect-secret';

test.each([
  'SECRET_KEY_BASE',
  'DB_PASS',
  'PGPASSWORD',
  'MYSQL_PWD',
  'SLACK_WEBHOOK_URL',
  'SENTRY_DSN',
  'OPENAI_APIKEY',
  'API_KEY2',
  'GITHUB_TOKEN',
  'GITHUB_PAT',
  'HASH_SALT',
  'BASIC_AUTH',
  'VITE_OPENAI_API_KEY',
  'SSHPASS',
  'REDISPWD',
  'DEPLOY_PSW',
  'VPN_PSK',
  'API_TOKENS',
  'PUBLIC_BUCKET_SECRET_ACCESS_KEY',
])('treats the key %s as secret whatever its value', (key) => {
  expect(isLikelySecret({ key, value: '1234' })).toBe(true);
});

test.each([
  ['a URL with a password', 'postgres://app:hunter2@db.example.com/app'],
  ['a URL with a password and no user', 'redis://:hunter2@cache.example.com'],
  ['a URL with a token parameter', 'https://example.com/feed?token=abc'],
  ['a Go MySQL address', 'app:hunter2@tcp(db:3306)/app'],
  ['a proxy address with no scheme', 'app:hunter2@proxy.example.com:3128'],
  ['an Oracle JDBC address', 'jdbc:oracle:thin:app/hunter2@db:1521/app'],
  ['a Basic authorization header', 'Basic YXBwOnB3'],
  ['a connection string', 'Server=db;User Id=app;Password=hunter2;'],
  ['JSON with a password', '{"user":"app","password":"hunter2"}'],
  ['a PEM block', '-----BEGIN EXAMPLE BLOCK-----\nAA==\n-----END EXAMPLE BLOCK-----'],
  ['a vendor prefix', 'sk_test_example'],
  ['a UUID', 'aaaaaaaa-0000-4000-8000-000000000000'],
  ['a generated password', 'x7!Kp2#vR9$mQ4&z'],
  ['a long run of letters', 'qhzkwpvmxntrbldgfjcsyaeu'],
])('treats %s as secret under a neutral key', (_description, value) => {
  expect(isLikelySecret({ key: 'SETTING', value })).toBe(true);
});

test.each(['hex', 'base64', 'base64url'] as const)(
  'detects 1,000 random 256-bit values in %s',
  (encoding) => {
    const values = Array.from({ length: 1000 }, (_, index) =>
      createHash('sha256').update(String(index)).digest(encoding),
    );

    expect(values.filter((value) => !isLikelySecret({ key: 'SETTING', value }))).toEqual([]);
  },
);

test.each([
  [
    'printable ASCII',
    32,
    String.fromCharCode(...Array.from({ length: 94 }, (_, index) => 33 + index)),
  ],
  ["Django's alphabet", 50, 'abcdefghijklmnopqrstuvwxyz0123456789!@#$%^&*(-_=+)'],
])('detects at least 99 in 100 generated passwords in %s', (_description, length, alphabet) => {
  const values = Array.from({ length: 1000 }, (_, index) => {
    const bytes = createHash('sha512').update(String(index)).digest().subarray(0, length);
    return Array.from(bytes, (byte) => alphabet[byte % alphabet.length]).join('');
  });

  const detectedValues = values.filter((value) => isLikelySecret({ key: 'SETTING', value }));

  expect(detectedValues.length).toBeGreaterThanOrEqual(990);
});

test.each([
  ['PORT', '3000'],
  ['NODE_ENV', 'production'],
  ['NEXT_PUBLIC_SUPABASE_ANON_KEY', 'eyJhbGciOiJIUzI1NiIsInR5cCI6IkpXVCJ9.e30.c2lnbmF0dXJl'],
  ['EXPO_PUBLIC_SENTRY_DSN', 'https://0123456789abcdef0123456789abcdef@sentry.example.com/1'],
  ['DATABASE_URL', 'postgres://localhost:5432/invoicely_development'],
  ['DATABASE_HOST', 'ep-cool-darkness-123456.us-east-2.aws.example.com'],
  ['NEXTAUTH_URL', 'https://app.example.com'],
  ['AUTH_REQUIRED', 'true'],
  ['ACCESS_TOKEN_TTL', '3600'],
  ['MAX_TOKENS', '4096'],
  ['PRIVATE_KEY_PATH', '/etc/ssl/app.pem'],
  ['KEYBOARD_LAYOUT', 'us'],
  ['AUTHOR', 'Billing team'],
  ['BYPASS_CACHE', '1'],
  ['PUBLIC_STRIPE_KEY', 'pk_test_example'],
  ['MAX_OUTPUT_TOKENS', '4096'],
  ['PLAN_NAME', 'Basic plan'],
  ['GIT_REMOTE', 'ssh://git@example.com/app.git'],
  ['VAPID_SUBJECT', 'mailto:billing@example.com'],
  ['API_URL', 'https://api.example.com/v1/items?page=1&limit=50&sort=name#top'],
  ['CALLBACK_URL', '${APP_URL}/api/${API_VERSION}/callback'],
  ['LOG_FORMAT', '%(asctime)s|%(levelname)s|%(message)s'],
  ['CORS_ORIGINS', 'https://*.example.com,http://localhost:3000'],
  ['FEATURES', '{"billing":true,"exports":false,"seats":25}'],
  ['NODE_OPTIONS', '--max-old-space-size=4096'],
  ['MAIL_FROM', 'Invoicely <billing@example.com>'],
])('treats %s=%s as plain', (key, value) => {
  expect(isLikelySecret({ key, value })).toBe(false);
});

test('treats a URL with a password as secret even under a public key', () => {
  expect(isLikelySecret({ key: 'NEXT_PUBLIC_DB', value: 'postgres://app:pw@db/app' })).toBe(true);
});
