import { StyleSheet, View } from 'react-native';

import { formatAddress } from '@/mcp/http/http-server';
import { Dot, spacing, Text, useColors, type ColorName } from '@/ui';

import type { DisplayedStatus } from './mcp-provider';
import { SERVER_PROBLEMS } from './server-problems';

type EnabledStatus = Exclude<DisplayedStatus, { state: 'off' }>;

function describeStatus(status: EnabledStatus): { text: string; dotColor: ColorName } {
  if (status.state === 'running')
    return { text: formatAddress(status.address), dotColor: 'switchTrack' };
  if (status.state === 'starting') return { text: 'Starting…', dotColor: 'outline' };
  return { text: SERVER_PROBLEMS[status.state].title, dotColor: 'warning' };
}

export function ServerStatusLine({ status }: { status: EnabledStatus }) {
  const colors = useColors();
  const { text, dotColor } = describeStatus(status);
  const isRunning = status.state === 'running';
  return (
    <View style={styles.line}>
      <Dot color={colors[dotColor]} />
      <Text
        variant="footnote"
        color="secondaryText"
        isMonospace={isRunning}
        selectable={isRunning}
        accessibilityHint={isRunning ? 'The server is running at this address.' : undefined}
        style={styles.text}
      >
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs + spacing.xxs },
  text: { flexShrink: 1 },
});
