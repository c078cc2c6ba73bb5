import { StyleSheet, View } from 'react-native';

import { useCopySecret } from '@/features/credentials/use-copy-secret';
import { Button, Section, showErrorToast, spacing, Text } from '@/ui';

export function RecoveryCodeCard({ recoveryCode }: { recoveryCode: string }) {
  const copySecret = useCopySecret();
  return (
    <Section
      isPadded
      footer="Nobody can open the backup without this code, and nobody can reset it. Keep it apart from the file."
    >
      <View
        accessible
        role="group"
        aria-label={`Recovery code: ${[...recoveryCode.replaceAll('-', ',')].join(' ')}`}
        style={styles.groups}
      >
        {recoveryCode.split('-').map((group, index) => (
          <Text key={index} variant="title" isMonospace isCentered style={styles.group}>
            {group}
          </Text>
        ))}
      </View>
      <Button
        label="Copy code"
        icon="copy"
        variant="tonal"
        onPress={() => void copySecret(recoveryCode).catch(showErrorToast)}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  groups: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-around',
    rowGap: spacing.md,
    paddingVertical: spacing.sm,
  },
  // Four groups fill a line, and fewer at a large text size.
  group: { minWidth: '24%', paddingHorizontal: spacing.xs },
});
