import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';

import type { CredentialVersion } from '@/domain/credentials/credential-versions';
import {
  DECRYPTION_FAILURE_MESSAGES,
  decryptCredentialVersion,
  requirePlaintext,
} from '@/operations/credentials/read-credential-values';
import { useDependencies } from '@/platform/dependencies-context';
import { showErrorToast } from '@/ui';

import { useCopySecret } from '../use-copy-secret';

type SecretState =
  | { status: 'masked' }
  | { status: 'revealed'; plaintext: string }
  | { status: 'unreadable'; message: string; canRetry: boolean };

const MASKED: SecretState = { status: 'masked' };
const KEYCHAIN_ERROR: SecretState = {
  status: 'unreadable',
  message: 'Couldn’t read this device’s keychain',
  canRetry: true,
};

/**
 * Holds the plaintext of `version` only while it is revealed, and masks it when the screen or the
 * app loses focus. Key the calling component by the version, so another value starts masked.
 */
export function useSecretValue(version: CredentialVersion) {
  const dependencies = useDependencies();
  const { appState, keyStore } = dependencies;
  const copySecret = useCopySecret();
  const [isRevealRequested, setIsRevealRequested] = useState(false);
  const [state, setState] = useState<SecretState>(MASKED);
  const [attemptCount, setAttemptCount] = useState(0);

  const retry = useCallback(() => setAttemptCount((count) => count + 1), []);
  const maskValue = useCallback(() => {
    setIsRevealRequested(false);
    setState((previous) => (previous.status === 'revealed' ? MASKED : previous));
  }, []);

  // A masked value is decrypted too, to report a missing key before the user asks for the value.
  useEffect(() => {
    let isCurrent = true;
    void decryptCredentialVersion(dependencies, version)
      .then((result): SecretState => {
        if (!result.ok) {
          const message = DECRYPTION_FAILURE_MESSAGES[result.reason];
          return { status: 'unreadable', message, canRetry: false };
        }
        return isRevealRequested ? { status: 'revealed', plaintext: result.plaintext } : MASKED;
      })
      .catch(() => KEYCHAIN_ERROR)
      .then((nextState) => isCurrent && setState(nextState));
    return () => {
      isCurrent = false;
    };
  }, [dependencies, version, isRevealRequested, attemptCount]);

  useEffect(() => keyStore.subscribe(retry), [keyStore, retry]);
  useEffect(
    () => appState.subscribe((status) => status !== 'active' && maskValue()),
    [appState, maskValue],
  );
  useFocusEffect(useCallback(() => maskValue, [maskValue]));

  async function copyPlaintext(): Promise<void> {
    await copySecret(await requirePlaintext(dependencies, version));
  }

  return {
    state,
    retry,
    toggleReveal: () => (state.status === 'revealed' ? maskValue() : setIsRevealRequested(true)),
    copyValue: () => void copyPlaintext().catch(showErrorToast),
  };
}
