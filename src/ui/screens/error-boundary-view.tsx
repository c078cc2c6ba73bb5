import { StyleSheet, View } from 'react-native';

import { EmptyState } from '../feedback/states';
import { useColors } from '../theme/use-colors';
import { ContentColumn } from './content-layout';

/** Replaces a screen that threw. It needs no provider, and omits the error, which may hold a secret. */
export function ErrorBoundaryView({ retry }: { retry: () => unknown }) {
  const colors = useColors();
  return (
    <View style={[styles.screen, { backgroundColor: colors.background }]}>
      <ContentColumn>
        <EmptyState
          icon="warning"
          title="Something went wrong"
          message="Stacktally couldn’t show this screen. Everything you saved is still on this device."
          action={{ label: 'Try again', onPress: retry }}
        />
      </ContentColumn>
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1, justifyContent: 'center' } });
