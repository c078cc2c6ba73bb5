import { Text } from '@/ui';

/** A fixed length, so the mask does not disclose the value's. */
const MASK = '•'.repeat(20);

export function MaskedValue({ isSecondary }: { isSecondary?: boolean }) {
  return (
    <Text
      role="img"
      aria-label="Hidden value"
      variant={isSecondary ? 'footnote' : 'headline'}
      color={isSecondary ? 'secondaryText' : 'text'}
      isMonospace
      numberOfLines={1}
      ellipsizeMode="clip"
    >
      {MASK}
    </Text>
  );
}
