import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';

import { EmptyState, spacing, useColors } from '@/ui';

import type { StartupFailure } from './startup-store';

const FAILURE_TEXTS: Record<StartupFailure, { title: string; message: string }> = {
  newer: {
    title: 'Update Stacktally',
    message: 'Your data was saved by a newer version. It’s untouched, and opens after you update.',
  },
  unreadable: {
    title: 'Couldn’t open your data',
    message: 'Nothing was changed. Check that this device has free storage, then try again.',
  },
  preparation: {
    title: 'Couldn’t finish cleaning up',
    message: 'Stacktally couldn’t delete some of its files or keys. Try again to continue.',
  },
};

export function StartupFailureView(props: { failure: StartupFailure; onRetry: () => void }) {
  return (
    <ScrollView contentContainerStyle={styles.centered}>
      <EmptyState
        icon="warning"
        {...FAILURE_TEXTS[props.failure]}
        action={{ label: 'Try again', onPress: props.onRetry }}
      />
    </ScrollView>
  );
}

export function WipeProgressView() {
  const colors = useColors();
  return (
    <View style={styles.centered}>
      <EmptyState
        illustration={<ActivityIndicator size="large" color={colors.secondaryText} />}
        title="Erasing your data"
        message="This takes a moment."
      />
    </View>
  );
}

const styles = StyleSheet.create({
  centered: { flexGrow: 1, justifyContent: 'center', padding: spacing.lg },
});
