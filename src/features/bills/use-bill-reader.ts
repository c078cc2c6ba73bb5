import { useEffect, useRef, useState } from 'react';

import type { Bill } from '@/domain/cost-import/bill';
import { MAX_BILL_BYTE_COUNT, readBill } from '@/operations/bills/read-bill';
import { useDependencies } from '@/platform/dependencies-context';

export interface BillFile {
  name: string;
  bytes: Uint8Array;
}

export type BillReaderState =
  | { status: 'idle' }
  | { status: 'reading'; fileName: string; percent: number }
  | { status: 'too-large'; fileName: string; byteCount: number }
  | { status: 'failed'; reason: string }
  | { status: 'read'; file: BillFile; bill: Bill };

/** Picks and reads a billing CSV. Unmounting cancels a read in progress. */
export function useBillReader() {
  const { filePicker, localization } = useDependencies();
  const [state, setState] = useState<BillReaderState>({ status: 'idle' });
  const [isPicking, setIsPicking] = useState(false);
  const currentRead = useRef<AbortController>(null);
  useEffect(() => () => currentRead.current?.abort(), []);

  function showUnexpectedFailure() {
    setState({ status: 'failed', reason: 'The file couldn’t be opened. Try again.' });
  }

  async function readFile(file: BillFile, defaultCurrency: string): Promise<void> {
    currentRead.current?.abort();
    currentRead.current = new AbortController();
    const onProgress = (percent: number) =>
      setState({ status: 'reading', fileName: file.name, percent });

    onProgress(0);
    const { signal } = currentRead.current;
    const { locale } = localization;
    const result = await readBill(file.bytes, { defaultCurrency, locale, signal, onProgress });
    if (result?.ok) setState({ status: 'read', file, bill: result });
    else if (result) setState({ status: 'failed', reason: result.reason });
  }

  async function pickFile(): Promise<void> {
    setIsPicking(true);
    const result = await filePicker
      .pickDocument(MAX_BILL_BYTE_COUNT)
      .finally(() => setIsPicking(false));
    if (result.status === 'picked') await readFile(result, localization.currency);
    if (result.status === 'too-large') {
      setState({ status: 'too-large', fileName: result.name, byteCount: result.byteCount });
    }
  }

  return {
    state,
    isPicking,
    pickFile: () => void pickFile().catch(showUnexpectedFailure),
    rereadFile: (file: BillFile, defaultCurrency: string) =>
      void readFile(file, defaultCurrency).catch(showUnexpectedFailure),
    resetReader() {
      currentRead.current?.abort();
      setState({ status: 'idle' });
    },
  };
}
