import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Banner } from '../feedback/banner';
import { Button, type ButtonProps } from '../primitives/button';
import { IconButton } from '../primitives/icon-button';
import { Text } from '../primitives/text';
import { spacing } from '../theme/tokens';
import { useColors } from '../theme/use-colors';
import { ContentColumn, SCROLL_PROPS, useBottomPadding } from './content-layout';

const CARET_CLEARANCE = 72;

export interface SheetFrameProps {
  title: string;
  onClose: () => void;
  /** The button at the header's trailing edge. */
  action?: Pick<ButtonProps, 'label' | 'onPress' | 'isDisabled' | 'isBusy'>;
  /** Shown below the header, where scrolling cannot hide it. */
  errorMessage?: string | null;
  /** Set it when `children` is a `GroupedList`, which scrolls by itself. */
  hasList?: boolean;
  /** Buttons pinned to the bottom edge, above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

export function SheetFrame(props: SheetFrameProps) {
  const { title, onClose, action, errorMessage, hasList, footer, children } = props;
  const { background: backgroundColor } = useColors();
  const insets = useSafeAreaInsets();
  const paddingBottom = useBottomPadding();
  // An iOS sheet starts below the status bar; an Android one covers the whole screen.
  const paddingTop = Platform.OS === 'ios' ? 0 : insets.top;

  return (
    <View style={[styles.fill, { backgroundColor, paddingTop }]}>
      <View style={styles.header}>
        <View style={styles.headerStart}>
          <IconButton label="Close" icon="close" isRaised onPress={onClose} />
        </View>
        {title !== '' && (
          <Text role="heading" variant="headline" isCentered numberOfLines={2} style={styles.title}>
            {title}
          </Text>
        )}
        <View style={styles.headerEnd}>{action && <Button {...action} isCompact />}</View>
      </View>
      {errorMessage ? (
        <ContentColumn style={styles.error}>
          <Banner tone="error" message={errorMessage} />
        </ContentColumn>
      ) : null}
      {hasList ? (
        <View style={styles.fill}>{children}</View>
      ) : (
        <KeyboardAwareScrollView
          {...SCROLL_PROPS}
          bottomOffset={footer ? CARET_CLEARANCE * 2 : CARET_CLEARANCE}
          style={styles.fill}
        >
          <ContentColumn style={[styles.content, { paddingBottom }]}>{children}</ContentColumn>
        </KeyboardAwareScrollView>
      )}
      {footer ? (
        <KeyboardStickyView offset={{ opened: insets.bottom }} style={{ backgroundColor }}>
          <ContentColumn style={[styles.footer, { paddingBottom: insets.bottom + spacing.md }]}>
            {footer}
          </ContentColumn>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
    paddingBottom: spacing.sm,
  },
  headerStart: { flexGrow: 1, minWidth: 72, alignItems: 'flex-start' },
  headerEnd: { flexGrow: 1, minWidth: 72, alignItems: 'flex-end' },
  title: { flexShrink: 1 },
  error: { paddingBottom: spacing.sm },
  content: { paddingTop: spacing.sm },
  footer: { paddingTop: spacing.md, gap: spacing.sm },
});
