import { dotenvTargetSchema, type DotenvTarget } from '@/domain/dotenv/dotenv-target';
import { formatKeyList } from '@/domain/variables/format-key-list';
import { Banner, Row, Section } from '@/ui';

import { TARGET_LABELS } from './target-labels';

interface TargetQuestionProps {
  dependentKeys: readonly string[];
  value: DotenvTarget | null;
  onChange: (target: DotenvTarget) => void;
}

export function TargetQuestion({ dependentKeys, value, onChange }: TargetQuestionProps) {
  return (
    <>
      <Banner
        tone="neutral"
        icon="info"
        title="What will read this file?"
        message={`Tools disagree about escapes, so the answer changes how these are written: ${formatKeyList(dependentKeys)}.`}
      />
      <Section footer="Your choice is remembered for this project.">
        {dotenvTargetSchema.options.map((target) => (
          <Row
            key={target}
            {...TARGET_LABELS[target]}
            selectionRole="radio"
            isSelected={target === value}
            onPress={() => onChange(target)}
          />
        ))}
      </Section>
    </>
  );
}
