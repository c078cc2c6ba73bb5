import { encodeValue } from '@/domain/dotenv/encode-value';
import { formatCount } from '@/domain/format-count';
import type { Variable } from '@/domain/records/variable';
import { hasSecretValue } from '@/domain/variables/detect-secret';
import { isLinkedVariable } from '@/domain/variables/linked-variable';
import { Section, Text } from '@/ui';

import { MASK, MAX_PREVIEW_LENGTH } from '../value-preview';

const PREVIEW_LINE_COUNT = 6;

function getPreviewValue(variable: Variable): string {
  const isHidden = isLinkedVariable(variable) || hasSecretValue(variable);
  return isHidden
    ? MASK
    : (encodeValue(variable.value.slice(0, MAX_PREVIEW_LENGTH), 'standard') ?? '');
}

/** The first keys of the file, without decrypting anything. `variables` are sorted by key. */
export function FilePreview({ variables }: { variables: readonly Variable[] }) {
  const omittedCount = variables.length - PREVIEW_LINE_COUNT;
  return (
    <Section
      title="In the file"
      isPadded
      footer="Secrets are decrypted into the file. Stacktally deletes its copy after you share it."
    >
      {variables.slice(0, PREVIEW_LINE_COUNT).map((variable) => (
        <Text key={variable.id} variant="footnote" isMonospace numberOfLines={1}>
          {variable.key}
          <Text variant="footnote" color="secondaryText" isMonospace>
            ={getPreviewValue(variable)}
          </Text>
        </Text>
      ))}
      {omittedCount > 0 && (
        <Text variant="footnote" color="secondaryText">
          {`and ${formatCount(omittedCount, 'more variable')}`}
        </Text>
      )}
    </Section>
  );
}
