import type { TextVariant } from '@/ui/theme/tokens';

const MAX_SHORT_AMOUNT_LENGTH = 10;

/** Steps down from `largestVariant` so that a prominent amount stays on one line. */
export function selectAmountVariant(
  amountText: string,
  isLargeText: boolean,
  largestVariant: TextVariant,
): TextVariant {
  const isLong = amountText.length > MAX_SHORT_AMOUNT_LENGTH;
  if (isLargeText) return isLong ? 'headline' : 'heading';
  return isLong ? 'heading' : largestVariant;
}
