import { getLockScope } from './lock-scope';

test.each([
  ['/credentials', null, 'credentials-tab'],
  ['/credentials/1', 'credentials-tab', 'credentials-tab'],
  ['/projects/credential/1', 'credentials-tab', 'projects-tab'],
  ['/sheets/credential', 'credentials-tab', 'credentials-tab'],
  ['/sheets/credential', null, 'editor'],
  ['/sheets/paywall', 'editor', 'editor'],
  ['/sheets/plan', null, null],
  ['/projects/service/1', 'editor', null],
  ['/costs', 'credentials-tab', null],
] as const)('%s after the scope %s is in the scope %s', (pathname, previousScope, expected) => {
  expect(getLockScope(pathname, previousScope)).toBe(expected);
});
