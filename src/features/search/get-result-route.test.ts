import type { VariableEntry } from '@/domain/search/search-entry';

import { getResultRoute } from './get-result-route';

const variable: VariableEntry = {
  kind: 'variable',
  id: 'v1',
  name: 'API_KEY',
  projectId: 'p1',
  projectName: 'Acme',
  environmentId: 'e1',
  environmentName: 'production',
  groupName: 'general',
  projectServiceId: null,
  credentialId: null,
};

describe('getResultRoute', () => {
  test.each([
    ['its credential', { credentialId: 'c1', projectServiceId: 's1' }, '/projects/credential/c1'],
    ['its service, without a credential', { projectServiceId: 's1' }, '/projects/service/s1'],
    ['its environment, without either', {}, '/projects/environment/e1'],
  ])('highlights a variable in %s', (_description, references, expectedPath) => {
    expect(getResultRoute({ ...variable, ...references })).toBe(
      `${expectedPath}?highlightedVariableId=v1`,
    );
  });
});
