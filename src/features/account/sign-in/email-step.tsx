import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod/v4';

import { BrandHeader } from '@/features/settings/brand-header';
import { Banner, Button, Row, Section, Sheet, TextField } from '@/ui';

import { INVALID_EMAIL_MESSAGE } from '../account-errors';
import { useSyncEngine, useSyncSnapshot } from '../sync-context';
import { useAccountAction } from '../use-account-action';

// The server decides which addresses exist; this catches a typo before a request is made.
const emailFormSchema = z.object({
  email: z
    .string()
    .trim()
    .toLowerCase()
    .regex(/^[^\s@]+@[^\s@]+\.[^\s@]+$/, INVALID_EMAIL_MESSAGE),
});

interface EmailStepProps {
  initialEmail: string;
  onCodeSent: (email: string) => void;
}

export function EmailStep({ initialEmail, onCodeSent }: EmailStepProps) {
  const { api } = useSyncEngine();
  const { pendingWipes } = useSyncSnapshot();
  const { runAction, isRunning, errorMessage } = useAccountAction();
  const form = useForm({
    resolver: zodResolver(emailFormSchema),
    defaultValues: { email: initialEmail },
  });

  const sendCode = form.handleSubmit(({ email }) =>
    runAction(async () => {
      await api.requestCode({ email });
      onCodeSent(email);
    }),
  );

  return (
    <Sheet
      title=""
      errorMessage={errorMessage}
      footer={<Button label="Send code" isBusy={isRunning} onPress={() => void sendCode()} />}
    >
      <BrandHeader title="Cloud sync" message="The same stacks on all your devices." />
      {pendingWipes.map(({ accountId, email }) => (
        <Banner
          key={accountId}
          message={`Signing in as ${email} finishes Wipe Data and deletes that account’s cloud copy.`}
        />
      ))}
      <Section>
        <Row
          icon="eye"
          iconColor="blue"
          title="The server can read your data"
          subtitle="Projects, costs, notes, credential names and plain variable values"
        />
        <Row
          icon="lock"
          iconColor="green"
          title="It can’t read credential values"
          subtitle="They’re encrypted on this device, with a key the server never gets"
        />
      </Section>
      <Section footer="We’ll email you a 6-digit code. A new address creates an account.">
        <TextField
          control={form.control}
          name="email"
          label="Email"
          kind="email"
          isStacked
          placeholder="you@example.com"
          enterKeyHint="send"
          onSubmitEditing={() => void sendCode()}
        />
      </Section>
    </Sheet>
  );
}
