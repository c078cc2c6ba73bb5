import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Banner } from '../feedback/banner';
import { Button, type ButtonProps } from '../primitives/button';
import { IconButton } from '../primitives/icon-button';
import { Text } from '../primitives/text';
import { sizes, spacing } from '../theme/tokens';
import { useColors } from '../theme/use-colors';
import { useIsLargeText } from '../theme/use-is-large-text';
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
  const isLargeText = useIsLargeText();
  const heading = title !== '' && (
    <Text
      role="heading"
      variant="headline"
      isCentered={!isLargeText}
      numberOfLines={2}
      style={isLargeText ? styles.stackedTitle : styles.title}
    >
      {title}
    </Text>
  );
  const sideStyle = [styles.headerSide, action && styles.wideHeaderSide];

  return (
    <View style={[styles.fill, { backgroundColor, paddingTop }]}>
      <View style={styles.header}>
        <View style={[sideStyle, styles.headerStart]}>
          <IconButton label="Close" icon="close" isRaised onPress={onClose} />
        </View>
        {!isLargeText && heading}
        <View style={[sideStyle, styles.headerEnd]}>
          {action && <Button {...action} isCompact />}
        </View>
      </View>
      {isLargeText && heading}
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
  headerSide: { flexGrow: 1, minWidth: sizes.touchTarget },
  // As wide as a Save button, which keeps the title centered.
  wideHeaderSide: { minWidth: 72 },
  headerStart: { alignItems: 'flex-start' },
  headerEnd: { alignItems: 'flex-end' },
  title: { flexShrink: 1 },
  stackedTitle: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
  error: { paddingBottom: spacing.sm },
  content: { paddingTop: spacing.sm },
  footer: { paddingTop: spacing.md, gap: spacing.sm },
});
