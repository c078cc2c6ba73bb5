import { Fragment } from 'react';
import { useFieldArray, useFormState } from 'react-hook-form';

import { FieldError, IconButton, Row, Section, TextField } from '@/ui';

import type { ProjectForm } from './project-form';

export function LinksField({ form: { control } }: { form: ProjectForm }) {
  const { fields, append, remove } = useFieldArray({ control, name: 'links' });
  const { errors } = useFormState({ control, name: 'links' });

  function addLink() {
    append({ label: '', url: '' }, { focusName: `links.${fields.length}.url` });
  }

  return (
    <Section title="Links">
      {fields.map(({ id }, index) => (
        <Fragment key={id}>
          <TextField
            control={control}
            name={`links.${index}.url`}
            label="Address"
            accessibilityLabel={`Link ${index + 1} address`}
            placeholder="example.com"
            kind="url"
            trailing={
              <IconButton
                label={`Remove link ${index + 1}`}
                icon="remove"
                color="error"
                onPress={() => remove(index)}
              />
            }
          />
          <TextField
            control={control}
            name={`links.${index}.label`}
            label="Label"
            accessibilityLabel={`Link ${index + 1} label`}
            placeholder="Optional"
          />
        </Fragment>
      ))}
      <Row title="Add link" titleColor="accent" onPress={addLink} />
      <FieldError message={errors.links?.root?.message ?? errors.links?.message} />
    </Section>
  );
}
