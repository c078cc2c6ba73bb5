import type { TileColor } from '@/ui/theme/tokens';

const AVATAR_COLORS: readonly TileColor[] = ['indigo', 'teal', 'orange', 'pink', 'blue', 'purple'];

/** Returns the color that `name` hashes to, or the first one after it that is not in use. */
export function selectAvatarColor(name: string, usedColors: readonly TileColor[] = []): TileColor {
  const codeSum = [...name].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  const startIndex = codeSum % AVATAR_COLORS.length;
  const candidates = [...AVATAR_COLORS.slice(startIndex), ...AVATAR_COLORS.slice(0, startIndex)];
  return candidates.find((color) => !usedColors.includes(color)) ?? 'gray';
}

/** Repeats no color until all are in use. `names` is oldest first, so a new project changes none. */
export function assignAvatarColors(names: readonly string[]): Map<string, TileColor> {
  const colorsByName = new Map<string, TileColor>();
  let usedColors: TileColor[] = [];
  for (const name of new Set(names)) {
    if (usedColors.length === AVATAR_COLORS.length) usedColors = [];
    const color = selectAvatarColor(name, usedColors);
    usedColors.push(color);
    colorsByName.set(name, color);
  }
  return colorsByName;
}
