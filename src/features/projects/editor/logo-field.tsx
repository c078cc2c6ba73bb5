import { useController, useWatch } from 'react-hook-form';

import { useOperationContext } from '@/operations/operation-context';
import { pickLogo } from '@/operations/projects/project-logos';
import { Row, Section, showToast, sizes } from '@/ui';

import { ProjectAvatar } from '../project-avatar';
import type { ProjectForm } from './project-form';

export function LogoField({ form: { control } }: { form: ProjectForm }) {
  const context = useOperationContext();
  const name = useWatch({ control, name: 'name' });
  const { field } = useController({ control, name: 'logoUri' });
  const logoUri = field.value ?? null;

  async function chooseLogo() {
    try {
      const path = await pickLogo(context);
      if (path !== null) field.onChange(path);
    } catch {
      showToast('Couldn’t use that image. Try another one.', 'error');
    }
  }

  return (
    <Section>
      <Row
        leading={<ProjectAvatar project={{ name, logoUri }} size={sizes.rowLogo} />}
        title={logoUri === null ? 'Choose logo' : 'Change logo'}
        titleColor="accent"
        onPress={() => void chooseLogo()}
      />
      {logoUri !== null && (
        <Row title="Remove logo" titleColor="error" onPress={() => field.onChange(null)} />
      )}
    </Section>
  );
}
