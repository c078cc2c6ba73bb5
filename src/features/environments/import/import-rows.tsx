import type { SkippedLine, SkipReason } from '@/domain/dotenv/plan-import';
import { IconButton, Row, Text } from '@/ui';

import { getValueExcerpt, LockedNote, PlainValuePreview } from '../value-preview';
import type { PreviewEntry } from './select-entries';

const SKIP_REASONS: Record<SkipReason, string> = {
  unparsable: 'Not in the form KEY=value, or a quote isn’t closed',
  'duplicate-key': 'Another line sets the same key',
  'invalid-key': 'Keys use capital letters, digits and _',
  'invalid-value': 'The value is too long or isn’t text',
  'empty-replacement': 'Empty in the file, so the saved value stays',
  'free-limit': 'Above the free plan’s credential limit',
  'saved-conflict': 'Already defined more than once here',
};

function describeEncryption({ credential, replacesSecret }: PreviewEntry): string {
  if (credential) return `Links to “${credential.name}”`;
  return replacesSecret ? 'Stays encrypted' : 'Will be encrypted';
}

export function EntryRow(props: { entry: PreviewEntry; onToggleEncryption: () => void }) {
  const { entry, onToggleEncryption } = props;
  const { key, sourceKey, value, status, isSecret, replacesSecret, savedPlainValue } = entry;
  const canToggle = status !== 'unchanged' && !replacesSecret && value !== '';
  const isEncrypted = status === 'unchanged' ? replacesSecret : isSecret;
  return (
    <Row
      title={key}
      isMonospace
      subtitle={
        <>
          {isEncrypted ? (
            <LockedNote text={describeEncryption(entry)} />
          ) : (
            <PlainValuePreview entry={entry} />
          )}
          {status === 'changed' && savedPlainValue ? (
            <Text variant="footnote" color="secondaryText" numberOfLines={1}>
              {`Replaces ${getValueExcerpt({ key, value: savedPlainValue })}`}
            </Text>
          ) : null}
          {sourceKey !== key && (
            <Text variant="footnote" color="secondaryText">{`Converted from ${sourceKey}`}</Text>
          )}
        </>
      }
      trailing={
        canToggle && (
          <IconButton
            label={isSecret ? `Store ${key} as plain text` : `Encrypt ${key}`}
            icon={isSecret ? 'lock' : 'lockOpen'}
            color={isSecret ? 'success' : 'secondaryText'}
            onPress={onToggleEncryption}
          />
        )
      }
    />
  );
}

export function SkippedLineRow({ line }: { line: SkippedLine }) {
  const { key, lineNumber, reason } = line;
  return (
    <Row
      title={key ?? `Line ${lineNumber}`}
      isMonospace={key !== null}
      subtitle={
        key === null ? SKIP_REASONS[reason] : `Line ${lineNumber} · ${SKIP_REASONS[reason]}`
      }
    />
  );
}
