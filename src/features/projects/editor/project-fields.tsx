import { Section, TagsField, TextField } from '@/ui';

import { LinksField } from './links-field';
import { LogoField } from './logo-field';
import type { ProjectForm } from './project-form';

export function ProjectFields({ form }: { form: ProjectForm }) {
  const { control } = form;
  return (
    <>
      <Section>
        <TextField
          control={control}
          name="name"
          label="Name"
          placeholder="Required"
          autoCapitalize="words"
          autoCorrect={false}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('category')}
        />
        <TextField
          control={control}
          name="category"
          label="Category"
          placeholder="SaaS, API, side project"
        />
        <TagsField control={control} name="tags" />
        <TextField
          control={control}
          name="description"
          label="Description"
          placeholder="What does it do?"
          multiline
        />
      </Section>
      <LogoField form={form} />
      <LinksField form={form} />
    </>
  );
}
