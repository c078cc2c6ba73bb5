import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatCountdown } from '@/domain/dates/format-countdown';
import { BrandHeader } from '@/features/settings/brand-header';
import { useNow } from '@/platform/clock/use-now';
import { useDependencies } from '@/platform/dependencies-context';
import { Button, Card, FieldError, Input, Sheet, showToast, sizes, spacing, Text } from '@/ui';

import { useSyncEngine } from '../sync-context';
import { useAccountAction } from '../use-account-action';
import { useCompleteSignIn } from './use-complete-sign-in';

const CODE_LENGTH = 6;
const RESEND_DELAY_MS = 30_000;

interface CodeStepProps {
  email: string;
  onChangeEmail: () => void;
}

export function CodeStep({ email, onChangeEmail }: CodeStepProps) {
  const { api } = useSyncEngine();
  const { clock } = useDependencies();
  const completeSignIn = useCompleteSignIn();
  const { runAction, isRunning, errorMessage } = useAccountAction();
  const [code, setCode] = useState('');
  const [sentAt, setSentAt] = useState(() => clock.now());
  const resendDelayMs = Math.min(RESEND_DELAY_MS, sentAt + RESEND_DELAY_MS - useNow(1000));

  function verifyCode(enteredCode: string): Promise<void> {
    return runAction(async () => {
      await completeSignIn({ ...(await api.verifyCode({ email, code: enteredCode })), email });
    });
  }

  function changeCode(text: string): void {
    // A pasted code can have spaces or other text around it.
    const digits = text.replace(/\D/g, '').slice(0, CODE_LENGTH);
    setCode(digits);
    if (digits.length === CODE_LENGTH && digits !== code) void verifyCode(digits);
  }

  async function resendCode(): Promise<void> {
    await api.requestCode({ email });
    setCode('');
    setSentAt(clock.now());
    showToast('A new code is on its way.');
  }

  return (
    <Sheet
      title=""
      footer={
        <Button
          label="Sign in"
          isDisabled={code.length < CODE_LENGTH}
          isBusy={isRunning}
          onPress={() => void verifyCode(code)}
        />
      }
    >
      <BrandHeader
        title="Check your email"
        message={`Enter the code we sent to ${email}. It works for 10 minutes.`}
      />
      <Card>
        <Input
          aria-label="Code"
          variant="largeTitle"
          autoFocus
          autoComplete="one-time-code"
          inputMode="numeric"
          placeholder="······"
          value={code}
          onChangeText={changeCode}
          style={styles.code}
        />
        <FieldError message={errorMessage ?? undefined} />
      </Card>
      <View>
        {resendDelayMs > 0 ? (
          <View style={styles.countdown}>
            <Text color="secondaryText" isCentered isTabular>
              Send a new code in {formatCountdown(resendDelayMs)}
            </Text>
          </View>
        ) : (
          <Button
            label="Send a new code"
            variant="plain"
            isDisabled={isRunning}
            onPress={() => void runAction(resendCode)}
          />
        )}
        <Button
          label="Use a different email"
          variant="plain"
          isDisabled={isRunning}
          onPress={onChangeEmail}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  countdown: { minHeight: sizes.button, justifyContent: 'center' },
  code: {
    paddingVertical: spacing.lg,
    textAlign: 'center',
    letterSpacing: spacing.sm,
    fontVariant: ['tabular-nums'],
  },
});
