import { StyleSheet, View } from 'react-native';

import type { CredentialVersion } from '@/domain/credentials/credential-versions';
import { Banner, Button, Section, spacing, Text, useIsLargeText } from '@/ui';

import { MaskedValue } from '../masked-value';
import { CLIPBOARD_LIFETIME_SECONDS } from '../use-copy-secret';
import { useSecretValue } from './use-secret-value';

export function ValueCard({ version }: { version: CredentialVersion }) {
  const { state, retry, toggleReveal, copyValue } = useSecretValue(version);
  const isLargeText = useIsLargeText();

  if (state.status === 'unreadable') {
    return state.canRetry ? (
      <Banner
        tone="error"
        title={state.message}
        message="The value is still stored."
        action={{ label: 'Retry', onPress: retry }}
      />
    ) : (
      <Banner
        icon="key"
        title={state.message}
        message="The encrypted value is kept as it is. Open it on the device that saved it, restore a backup made there, or enter a new value."
      />
    );
  }

  const isRevealed = state.status === 'revealed';
  const buttonStyle = !isLargeText && styles.button;
  return (
    <Section
      isPadded
      footer={`Encrypted on this device. The clipboard clears after ${CLIPBOARD_LIFETIME_SECONDS} seconds.`}
    >
      <View style={styles.value}>
        <Text variant="footnote" color="secondaryText">
          Value
        </Text>
        {/* Not selectable: the system's Copy would skip the clipboard timer. */}
        {isRevealed ? (
          <Text variant="callout" isMonospace>
            {state.plaintext}
          </Text>
        ) : (
          <MaskedValue />
        )}
      </View>
      <View style={[styles.buttons, !isLargeText && styles.inlineButtons]}>
        <Button
          label={isRevealed ? 'Hide' : 'Reveal'}
          icon={isRevealed ? 'eyeOff' : 'eye'}
          variant="tonal"
          style={buttonStyle}
          onPress={toggleReveal}
        />
        <Button label="Copy" icon="copy" style={buttonStyle} onPress={copyValue} />
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  value: { gap: spacing.sm, marginBottom: spacing.xs },
  buttons: { gap: spacing.sm },
  inlineButtons: { flexDirection: 'row' },
  button: { flex: 1 },
});
