import { compareVariables } from './compare-variables';

function createVariable(key: string, value = '', credentialId: string | null = null) {
  return { key, value, credentialId, hasMissingCredential: false };
}

test('lists the keys that only one side has, sorted', () => {
  const left = ['C', 'SHARED', 'A'].map((key) => createVariable(key));
  const right = ['SHARED', 'B'].map((key) => createVariable(key));

  expect(compareVariables(left, right)).toMatchObject({
    onlyInLeft: [{ key: 'A' }, { key: 'C' }],
    onlyInRight: [{ key: 'B' }],
  });
});

test('separates equal plain values from different ones', () => {
  const left = [createVariable('A', '1'), createVariable('B', '1')];
  const right = [createVariable('A', '1'), createVariable('B', '2')];

  expect(compareVariables(left, right)).toMatchObject({
    same: [{ key: 'A' }],
    different: [{ key: 'B' }],
  });
});

test('compares linked variables by their credential', () => {
  const left = [createVariable('A', '', 'live'), createVariable('B', '', 'live')];
  const right = [createVariable('A', '', 'live'), createVariable('B', '', 'test')];

  expect(compareVariables(left, right)).toMatchObject({
    same: [{ key: 'A' }],
    different: [{ key: 'B' }],
  });
});
