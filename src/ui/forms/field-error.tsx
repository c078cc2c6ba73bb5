import { StyleSheet } from 'react-native';

import { useAnnouncement } from '../feedback/use-announcement';
import { Text } from '../primitives/text';
import { spacing } from '../theme/tokens';

export function FieldError({ message }: { message: string | undefined }) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Text role="alert" variant="footnote" color="error" style={styles.error}>
      {message}
    </Text>
  );
}

const styles = StyleSheet.create({
  error: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
