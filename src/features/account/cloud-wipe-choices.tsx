import { useRequestUnlock } from '@/features/lock/use-request-unlock';
import { useWipeDevice } from '@/features/settings/use-wipe-device';
import { Button, Section, showErrorToast, Text, useConfirm } from '@/ui';

import { useSyncEngine } from './sync-context';

/** Asks what happens to this device's data after another device wiped the account. */
export function CloudWipeChoices({ generation }: { generation: number }) {
  const engine = useSyncEngine();
  const confirm = useConfirm();
  const requestUnlock = useRequestUnlock();
  const wipeDevice = useWipeDevice();

  async function eraseDevice(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Erase this device?',
      message: 'Every project, credential and cost on it is deleted. This can’t be undone.',
      confirmLabel: 'Erase',
      isDestructive: true,
    });
    if (isConfirmed && (await requestUnlock('Confirm to erase this device'))) {
      await wipeDevice({ includesCloudCopy: false });
    }
  }

  return (
    <Section isPadded>
      <Text variant="callout">
        Wipe Data was used on another device. This one still has your data, and won’t sync until you
        choose what happens to it.
      </Text>
      <Button
        label="Keep and upload again"
        variant="tonal"
        onPress={() => void engine.uploadAfterWipe(generation).catch(showErrorToast)}
      />
      <Button
        label="Erase this device too"
        variant="destructive"
        onPress={() => void eraseDevice().catch(showErrorToast)}
      />
    </Section>
  );
}
