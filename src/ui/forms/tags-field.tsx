import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../controls/chip';
import { spacing } from '../theme/tokens';
import { FieldError } from './field-error';
import { InputRow } from './input-row';
import type { FieldBinding } from './text-field';

function appendTags(tags: readonly string[], text: string): string[] {
  const newTags = text.split(',').map((tag) => tag.trim());
  return [...new Set([...tags, ...newTags])].filter((tag) => tag !== '');
}

/** A comma or Return ends a tag. The tag being typed is already part of the form's value. */
export function TagsField<Input extends FieldValues, Output>({
  control,
  name,
}: FieldBinding<Input, Output, string[] | undefined>) {
  const { field, fieldState } = useController({ control, name });
  const [entry, setEntry] = useState<{ endedTags: string[]; draft: string }>({
    endedTags: field.value ?? [],
    draft: '',
  });

  function updateEntry(endedTags: string[], draft: string) {
    setEntry({ endedTags, draft });
    field.onChange(appendTags(endedTags, draft));
  }

  function changeDraft(text: string) {
    const draftIndex = text.lastIndexOf(',') + 1;
    const draft = text.slice(draftIndex).trimStart();
    updateEntry(appendTags(entry.endedTags, text.slice(0, draftIndex)), draft);
  }

  // An error on one tag is stored in an array, under that tag's index.
  const error = [fieldState.error].flat().find((tagError) => tagError?.message);
  return (
    <View>
      <InputRow
        label="Tags"
        placeholder="Add a tag"
        autoCapitalize="none"
        autoCorrect={false}
        submitBehavior={entry.draft === '' ? 'blurAndSubmit' : 'submit'}
        value={entry.draft}
        onChangeText={changeDraft}
        onSubmitEditing={() => updateEntry(appendTags(entry.endedTags, entry.draft), '')}
      />
      {entry.endedTags.length > 0 && (
        <View style={styles.tags}>
          {entry.endedTags.map((tag) => (
            <Chip
              key={tag}
              label={`Remove tag ${tag}`}
              text={tag}
              isSelected
              trailingIcon="close"
              onPress={() =>
                updateEntry(
                  entry.endedTags.filter((other) => other !== tag),
                  entry.draft,
                )
              }
            />
          ))}
        </View>
      )}
      <FieldError message={error?.message} />
    </View>
  );
}

const styles = StyleSheet.create({
  tags: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
});
