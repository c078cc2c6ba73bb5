import { useRouter } from 'expo-router';

import { useDatabase } from '@/db/database-context';
import { listMcpClients, revokeMcpClient } from '@/db/repositories/mcp-clients';
import { useQuery } from '@/db/use-query';
import { formatTimeAgo } from '@/domain/dates/format-time-ago';
import type { McpClient } from '@/domain/records/mcp-client';
import { useNow } from '@/platform/clock/use-now';
import {
  Button,
  EmptyState,
  ListScreen,
  QueryView,
  Row,
  showErrorToast,
  showToast,
  useConfirm,
} from '@/ui';

const LAST_SEEN_REFRESH_MS = 30_000;
const FOOTER =
  'A paired client can read and change your projects while the server runs. It never sees the value of a variable or credential.';

export function PairedClientsScreen() {
  const router = useRouter();
  const database = useDatabase();
  const confirm = useConfirm();
  const query = useQuery(listMcpClients);
  const now = useNow(LAST_SEEN_REFRESH_MS);
  const pairAction = {
    label: 'Pair client',
    onPress: () => router.navigate('/sheets/pair-client'),
  };

  async function confirmRevocation({ id, label }: McpClient): Promise<void> {
    const isConfirmed = await confirm({
      title: `Revoke “${label}”?`,
      message: 'It loses access at once. What it added stays, and you can pair it again.',
      confirmLabel: 'Revoke',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await revokeMcpClient(database, id).then(() => showToast('Access revoked.'), showErrorToast);
  }

  return (
    <ListScreen
      title="Paired clients"
      actions={[{ ...pairAction, label: 'Pair a new client', icon: 'add' }]}
      sections={[
        { key: 'clients', items: query.status === 'success' ? query.data : [], footer: FOOTER },
      ]}
      getKey={({ id }) => id}
      renderItem={(client) => (
        <Row
          title={client.label}
          subtitle={`Last seen ${formatTimeAgo(client.lastSeenAt, now)}`}
          icon="laptop"
          value={
            <Button
              label="Revoke"
              accessibilityLabel={`Revoke ${client.label}`}
              variant="destructive"
              isCompact
              onPress={() => void confirmRevocation(client)}
            />
          }
        />
      )}
      placeholder={
        <QueryView query={query}>
          {() => (
            <EmptyState
              icon="laptop"
              title="No paired clients"
              message="Let Claude Code, Cursor, VS Code or Codex keep your stacks and costs current."
              action={pairAction}
            />
          )}
        </QueryView>
      }
    />
  );
}
