import { useRef, useState } from 'react';

import { getErrorMessage } from '@/domain/errors';

import { playResultHaptic } from '../primitives/haptics';

/** Runs one save at a time, so a double tap saves once, and keeps the message of a failure. */
export function useSave() {
  const isRunning = useRef(false);
  const [isSaving, setIsSaving] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function runSave(save: () => Promise<void>): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    setIsSaving(true);
    setErrorMessage(null);
    try {
      await save();
    } catch (error) {
      playResultHaptic('error');
      setErrorMessage(getErrorMessage(error));
    } finally {
      isRunning.current = false;
      setIsSaving(false);
    }
  }

  return { runSave, isSaving, errorMessage };
}
