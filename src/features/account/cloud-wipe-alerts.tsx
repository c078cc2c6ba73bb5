import { router } from 'expo-router';
import { useEffect, useRef } from 'react';

import { useAlert, useConfirm } from '@/ui';

import { useSyncSnapshot } from './sync-context';

/** Tells the user, on any screen, about a wipe that reached only one of the two copies. */
export function CloudWipeAlerts() {
  const { outcome, pendingWipes } = useSyncSnapshot();
  const confirm = useConfirm();
  const showAlert = useAlert();
  const hasReportedPendingWipe = useRef(false);
  const isCloudWiped = outcome?.status === 'cloud-wiped';
  const hasUnfinishedWipe = outcome !== null && pendingWipes.length > 0;

  useEffect(() => {
    if (!isCloudWiped) return;
    void confirm({
      title: 'Your cloud data was erased',
      message: 'Wipe Data was used on another device. Choose what happens to the data on this one.',
      confirmLabel: 'Review',
      cancelLabel: 'Later',
    }).then((isConfirmed) => {
      if (isConfirmed) router.navigate('/settings/account', { withAnchor: true });
    });
  }, [confirm, isCloudWiped]);

  useEffect(() => {
    if (!hasUnfinishedWipe || hasReportedPendingWipe.current) return;
    hasReportedPendingWipe.current = true;
    void showAlert({
      title: 'Cloud copy not deleted yet',
      message:
        'This device is erased, but the cloud copy is still to be deleted. You can follow it in Settings.',
      buttons: [{ label: 'OK', style: 'default' }],
    });
  }, [hasUnfinishedWipe, showAlert]);

  return null;
}
