import { useState } from 'react';

import type { UndecryptedCredential } from '@/domain/backup/backup-contents';
import { formatCount, joinWithAnd } from '@/domain/format-count';
import { Banner, GroupedList, ModalSheet, Row } from '@/ui';

const MAX_INLINE_NAME_COUNT = 3;
const EXPLANATION =
  'The backup holds those values still encrypted, so only a device with their original key can read them.';

function formatName({ name, hasCurrentValue }: UndecryptedCredential): string {
  return hasCurrentValue ? `${name} (a previous value)` : name;
}

/** Names the credentials whose plaintext is not in the backup. Renders nothing when there are none. */
export function UndecryptedBanner({ credentials }: { credentials: UndecryptedCredential[] }) {
  const [isListOpen, setIsListOpen] = useState(false);
  if (credentials.length === 0) return null;

  const names = credentials.slice(0, MAX_INLINE_NAME_COUNT).map(formatName);
  const omittedCount = credentials.length - names.length;
  if (omittedCount > 0) names.push(`${omittedCount} more`);
  const showAllAction = { label: 'Show all', onPress: () => setIsListOpen(true) };

  return (
    <>
      <Banner
        title={`${formatCount(credentials.length, 'credential')} couldn’t be decrypted`}
        message={`${joinWithAnd(names)}. ${EXPLANATION}`}
        action={omittedCount > 0 ? showAllAction : undefined}
      />
      {isListOpen && (
        <ModalSheet title="Not decrypted" hasList onClose={() => setIsListOpen(false)}>
          <GroupedList
            sections={[{ key: 'credentials', items: credentials, footer: EXPLANATION }]}
            getKey={({ id }) => id}
            renderItem={(credential) => (
              <Row icon="key" iconColor="amber" title={formatName(credential)} />
            )}
          />
        </ModalSheet>
      )}
    </>
  );
}
