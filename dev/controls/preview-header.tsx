import { useRoute } from 'expo-router';
import { useNavigationState } from 'expo-router/react-navigation';
import { StyleSheet, View } from 'react-native';

import { ContentColumn, IconButton, sizes, spacing, Text, useCloseScreen } from '@/ui';
import { HeaderActions } from '@/ui/navigation/header-actions';
import type { HeaderProps } from '@/ui/system-controls/system-controls';

export function PreviewHeader({ title, titleStyle = 'inline', actions = [] }: HeaderProps) {
  const closeScreen = useCloseScreen();
  const routeKey = useRoute().key;
  const canGoBack = useNavigationState((state) => state.routes[0]?.key !== routeKey);
  return (
    <View role="banner">
      <ContentColumn style={styles.header}>
        <View style={styles.bar}>
          <View style={styles.start}>
            {canGoBack && (
              <IconButton label="Back" icon="chevronLeft" isRaised onPress={closeScreen} />
            )}
          </View>
          {titleStyle === 'inline' && title !== '' && (
            <Text role="heading" variant="headline" numberOfLines={1} style={styles.inlineTitle}>
              {title}
            </Text>
          )}
          <View style={styles.end}>
            <HeaderActions actions={actions} isRaised />
          </View>
        </View>
        {titleStyle === 'large' && (
          <Text role="heading" variant="largeTitle" numberOfLines={1} style={styles.largeTitle}>
            {title}
          </Text>
        )}
      </ContentColumn>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.md, paddingBottom: spacing.xs, gap: 0 },
  bar: { height: sizes.touchTarget, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  start: { flex: 1, minWidth: sizes.touchTarget, alignItems: 'flex-start' },
  end: { flex: 1, minWidth: 'auto', alignItems: 'flex-end' },
  inlineTitle: { flexShrink: 1 },
  largeTitle: { paddingHorizontal: spacing.xs },
});
