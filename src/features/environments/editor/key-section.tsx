import { useWatch } from 'react-hook-form';

import { VARIABLE_KEY_PATTERN } from '@/domain/records/variable';
import { convertToVariableKey } from '@/domain/variables/convert-key';
import { Row, Section, TextField } from '@/ui';

import type { VariableForm } from './variable-form';

export function KeySection({ form, autoFocus }: { form: VariableForm; autoFocus: boolean }) {
  const key = useWatch({ control: form.control, name: 'key' }).trim();
  const convertedKey = convertToVariableKey(key);
  return (
    <Section>
      <TextField
        control={form.control}
        name="key"
        label="Key"
        kind="code"
        autoCapitalize="characters"
        autoFocus={autoFocus}
        placeholder="DATABASE_URL"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('value')}
      />
      {convertedKey !== key && VARIABLE_KEY_PATTERN.test(convertedKey) && (
        <Row
          title={`Use ${convertedKey}`}
          titleColor="accent"
          onPress={() =>
            form.setValue('key', convertedKey, { shouldDirty: true, shouldValidate: true })
          }
        />
      )}
    </Section>
  );
}
