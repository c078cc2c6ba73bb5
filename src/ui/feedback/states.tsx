import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCloseScreen } from '../navigation/use-close-screen';
import { Button, type ButtonProps } from '../primitives/button';
import type { IconName } from '../primitives/icon-symbols';
import { SystemIcon } from '../primitives/system-icon';
import { Text } from '../primitives/text';
import { radii, sizes, spacing } from '../theme/tokens';
import { useColors } from '../theme/use-colors';

const ICON_FRAME_SIZE = 80;
const MAX_WIDTH = 400;

export function StateIcon({ icon }: { icon: IconName }) {
  const colors = useColors();
  return (
    <View style={[styles.icon, { backgroundColor: colors.card, borderColor: colors.separator }]}>
      <SystemIcon name={icon} size={sizes.largeIcon} color="accent" />
    </View>
  );
}

interface EmptyStateProps {
  icon?: IconName;
  /** Replaces the icon. */
  illustration?: ReactNode;
  title: string;
  message: string;
  action?: ButtonProps;
  secondaryAction?: ButtonProps;
}

export function EmptyState(props: EmptyStateProps) {
  const { icon, illustration, title, message, action, secondaryAction } = props;
  return (
    <View style={styles.state}>
      <View aria-hidden style={styles.illustration}>
        {illustration ?? (icon && <StateIcon icon={icon} />)}
      </View>
      <Text role="heading" variant="heading" isCentered>
        {title}
      </Text>
      <Text variant="callout" color="secondaryText" isCentered style={styles.message}>
        {message}
      </Text>
      {action && <Button {...action} />}
      {secondaryAction && <Button variant="card" {...secondaryAction} />}
    </View>
  );
}

export function ErrorState({ onRetry, message }: { onRetry: () => void; message?: string }) {
  return (
    <EmptyState
      icon="warning"
      title="Couldn’t load this"
      message={message ?? 'Nothing was lost. Try again in a moment.'}
      action={{ label: 'Retry', onPress: onRetry }}
    />
  );
}

export function NoResultsState({ query, action }: { query: string; action?: ButtonProps }) {
  const searchText = query.trim();
  return (
    <EmptyState
      icon="search"
      title="No results"
      message={
        searchText === ''
          ? 'Nothing matches this filter. Try another one.'
          : `Nothing matches “${searchText}”. Check the spelling or try another word.`
      }
      action={action}
    />
  );
}

export function NotFoundState({ recordName }: { recordName: string }) {
  const closeScreen = useCloseScreen();
  return (
    <EmptyState
      icon="search"
      title={`This ${recordName} is gone`}
      message="It was deleted, here or on another device."
      action={{ label: 'Go back', onPress: closeScreen }}
    />
  );
}

const styles = StyleSheet.create({
  state: {
    width: '100%',
    maxWidth: MAX_WIDTH,
    alignSelf: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xxl,
  },
  illustration: { alignItems: 'center', marginBottom: spacing.md },
  icon: {
    width: ICON_FRAME_SIZE,
    height: ICON_FRAME_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    borderCurve: 'continuous',
    borderWidth: 1,
  },
  message: { marginBottom: spacing.lg },
});
