import { useCallback, useRef, useState, type ReactNode } from 'react';

import { createRequiredContext } from '@/platform/required-context';

import { useSystemControls, type AlertProps } from '../system-controls/system-controls';

type AlertContent = Omit<AlertProps, 'onClose'>;

/** Resolves to the pressed button's index, or to null when the alert is dismissed. */
type ShowAlert = (content: AlertContent) => Promise<number | null>;

const [AlertContext, useAlert] = createRequiredContext<ShowAlert>('AlertContext');
export { useAlert };

/** Shows alerts one at a time, in the order they were requested. */
export function AlertProvider({ children }: { children: ReactNode }) {
  const { Alert } = useSystemControls();
  const [queue, setQueue] = useState<(AlertProps & { id: number })[]>([]);
  const nextId = useRef(0);

  const showAlert = useCallback<ShowAlert>(
    (content) =>
      new Promise((resolve) => {
        const id = nextId.current++;
        function onClose(buttonIndex: number | null) {
          setQueue((alerts) => alerts.filter((alert) => alert.id !== id));
          resolve(buttonIndex);
        }
        setQueue((alerts) => [...alerts, { ...content, id, onClose }]);
      }),
    [],
  );

  const [currentAlert] = queue;
  return (
    <AlertContext value={showAlert}>
      {children}
      {currentAlert && <Alert key={currentAlert.id} {...currentAlert} />}
    </AlertContext>
  );
}

interface Confirmation {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export function useConfirm(): (confirmation: Confirmation) => Promise<boolean> {
  const showAlert = useAlert();
  return useCallback(
    async ({ title, message, confirmLabel, cancelLabel = 'Cancel', isDestructive }) => {
      const buttonIndex = await showAlert({
        title,
        message,
        buttons: [
          { label: cancelLabel, style: 'cancel' },
          { label: confirmLabel, style: isDestructive ? 'destructive' : 'default' },
        ],
      });
      return buttonIndex === 1;
    },
    [showAlert],
  );
}

export function useConfirmDiscard(): () => Promise<boolean> {
  const confirm = useConfirm();
  return () =>
    confirm({
      title: 'Discard changes?',
      message: 'What you entered here hasn’t been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
}
