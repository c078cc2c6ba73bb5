import { StyleSheet, View } from 'react-native';

import type { DotenvEntry } from '@/domain/dotenv/dotenv-entry';
import type { Variable } from '@/domain/records/variable';
import { hasSecretValue, isLikelySecret } from '@/domain/variables/detect-secret';
import { isLinkedVariable } from '@/domain/variables/linked-variable';
import { sizes, spacing, SystemIcon, Text } from '@/ui';

export const MAX_PREVIEW_LENGTH = 120;
export const MASK = '••••••••••••';

type PreviewedVariable = Pick<Variable, 'key' | 'value' | 'credentialId' | 'hasMissingCredential'>;

/** One line of `value`, or a mask when it looks secret. */
export function getValueExcerpt({ key, value }: DotenvEntry): string {
  if (hasSecretValue({ key, value })) return MASK;
  return value.slice(0, MAX_PREVIEW_LENGTH).replace(/\r?\n/g, ' ↵ ');
}

/** What `ValuePreview` shows, as a phrase for an accessibility label. */
export function describeValue(variable: PreviewedVariable): string {
  if (isLinkedVariable(variable) || isLikelySecret(variable)) return 'a hidden value';
  return variable.value === '' ? 'no value' : `the value ${getValueExcerpt(variable)}`;
}

export function LockedNote({ text }: { text: string }) {
  return (
    <View style={styles.note}>
      <SystemIcon name="lock" color="secondaryText" size={sizes.smallIcon - spacing.xxs} />
      <Text variant="footnote" color="secondaryText" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

export function PlainValuePreview({ entry }: { entry: DotenvEntry }) {
  const { value } = entry;
  return (
    <Text variant="footnote" color="secondaryText" isMonospace={value !== ''} numberOfLines={1}>
      {value === '' ? 'Empty' : getValueExcerpt(entry)}
    </Text>
  );
}

/** Shows neither a credential's value nor its name, so it needs no unlock. */
export function ValuePreview({ variable }: { variable: PreviewedVariable }) {
  if (variable.hasMissingCredential) {
    return (
      <Text variant="footnote" color="error">
        Its credential is missing
      </Text>
    );
  }
  if (variable.credentialId !== null) return <LockedNote text="Encrypted" />;
  return <PlainValuePreview entry={variable} />;
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  text: { flexShrink: 1 },
});
