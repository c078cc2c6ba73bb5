import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { formatCountdown } from '@/domain/dates/format-countdown';
import type { ServerAddress } from '@/mcp/http/http-server';
import { formatPairingCommand } from '@/mcp/pairing/client-configurations';
import { useDependencies } from '@/platform/dependencies-context';
import {
  Badge,
  Button,
  Card,
  palettes,
  radii,
  Section,
  showErrorToast,
  showToast,
  spacing,
  Text,
} from '@/ui';

const QR_CODE_SIZE = 148;
const EXPIRY_WARNING_MS = 60_000;
const FOOTER =
  'It prints the setup for Claude Code, Cursor, VS Code, Codex and mcp-remote. Traffic is plain HTTP, so use a Wi-Fi network you trust.';

interface PairingInstructionsProps {
  address: ServerAddress;
  token: string;
  remainingMs: number;
}

export function PairingInstructions({ address, token, remainingMs }: PairingInstructionsProps) {
  const { clipboard } = useDependencies();
  const command = formatPairingCommand(address, token);

  function copyCommand(): void {
    clipboard.copyText(command).then(() => showToast('Command copied.'), showErrorToast);
  }

  return (
    <>
      <Card isPadded>
        <View style={styles.token}>
          <View
            accessible
            role="img"
            aria-label="QR code of the pairing token"
            style={styles.qrCode}
          >
            <QRCode
              value={token}
              size={QR_CODE_SIZE}
              color={palettes.light.text}
              backgroundColor={palettes.light.card}
            />
          </View>
          <Text variant="title" isMonospace isCentered selectable>
            {token}
          </Text>
          <View role="timer">
            <Badge
              label={`Works once · expires in ${formatCountdown(remainingMs)}`}
              tone={remainingMs <= EXPIRY_WARNING_MS ? 'warning' : 'neutral'}
            />
          </View>
        </View>
      </Card>
      <Section title="Run on your computer" footer={FOOTER} isPadded>
        <Text variant="footnote" isMonospace selectable>
          {command}
        </Text>
        <Button label="Copy command" icon="copy" onPress={copyCommand} />
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  token: { alignItems: 'center', gap: spacing.md },
  // Scanners need dark modules on a light margin, also in the dark scheme.
  qrCode: { padding: spacing.lg, borderRadius: radii.button, backgroundColor: palettes.light.card },
});
