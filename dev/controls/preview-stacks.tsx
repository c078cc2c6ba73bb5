import { Stack, useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing, useColors } from '@/ui';
import { isSheetRoute } from '@/ui/navigation/routes';

/** Keeps the keyboard focus and screen readers out of a screen that a sheet or another tab covers. */
function FocusScope({ children }: { children: ReactNode }) {
  const isFocused = useIsFocused();
  return (
    <div inert={!isFocused} aria-hidden={!isFocused} style={{ display: 'contents' }}>
      {children}
    </div>
  );
}

function SheetPresentation({ children }: { children: ReactNode }) {
  const colors = useColors();
  return (
    <View style={[styles.scrim, { backgroundColor: colors.scrim }]}>
      <View style={[styles.sheet, { borderColor: colors.separator }]}>
        {children}
        <View style={[styles.grabber, { backgroundColor: colors.outline }]} />
      </View>
    </View>
  );
}

export function PreviewRootStack() {
  return (
    <View role="main" style={styles.root}>
      <Stack
        screenOptions={({ route }) => ({
          headerShown: false,
          presentation: isSheetRoute(route.name) ? 'transparentModal' : 'card',
        })}
        screenLayout={({ route, children }) => (
          <FocusScope>
            {isSheetRoute(route.name) ? (
              <SheetPresentation>{children}</SheetPresentation>
            ) : (
              children
            )}
          </FocusScope>
        )}
      />
    </View>
  );
}

export function PreviewTabStack() {
  return (
    <FocusScope>
      <Stack screenOptions={{ headerShown: false }} />
    </FocusScope>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
  scrim: { flex: 1, alignItems: 'center', paddingTop: spacing.xl },
  sheet: {
    flex: 1,
    width: '100%',
    maxWidth: sizes.readableWidth,
    overflow: 'hidden',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderTopWidth: 1,
  },
  grabber: {
    position: 'absolute',
    top: 6,
    alignSelf: 'center',
    width: 36,
    height: 5,
    borderRadius: radii.pill,
    opacity: 0.6,
  },
});
