import { assignAvatarColors } from './assign-avatar-colors';

test('gives different colors to names with the same hash', () => {
  expect([...assignAvatarColors(['ab', 'ba']).values()]).toEqual(['pink', 'blue']);
});

test('reuses colors only after all six are assigned', () => {
  const names = Array.from({ length: 16 }, (_, index) => `Project ${index}`);
  const colors = [...assignAvatarColors(names).values()];

  expect([new Set(colors.slice(0, 6)).size, new Set(colors).size]).toEqual([6, 6]);
});
