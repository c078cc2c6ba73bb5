import { formatKeyList } from '@/domain/variables/format-key-list';
import { DECRYPTION_FAILURE_MESSAGES } from '@/operations/credentials/read-credential-values';
import type { ExportResult } from '@/operations/dotenv/export-dotenv';
import { Banner } from '@/ui';

function listProblems(result: ExportResult) {
  if (result.status === 'unsupported') {
    const advice = 'Choose another reader, or change the value.';
    return [{ title: 'This reader would change a value', keys: result.unsupportedKeys, advice }];
  }
  if (result.status !== 'blocked') return [];
  return [
    {
      title: 'A linked credential is missing',
      keys: result.missingCredentialKeys,
      advice: 'Enter a value or link another credential.',
    },
    {
      title: DECRYPTION_FAILURE_MESSAGES['key-unavailable'],
      keys: result.undecryptableKeys,
      advice: 'Export on the device that saved it, or enter the value again.',
    },
    {
      title: 'A key has two different values',
      keys: result.conflictingKeys,
      advice: 'Open the environment and choose the one to keep.',
    },
  ].filter(({ keys }) => keys.length > 0);
}

/** Says why nothing was exported, by key. */
export function ExportProblems({ result }: { result: ExportResult }) {
  return listProblems(result).map(({ title, keys, advice }) => (
    <Banner key={title} tone="error" title={title} message={`${formatKeyList(keys)}. ${advice}`} />
  ));
}
