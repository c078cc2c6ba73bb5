import { useState } from 'react';

import { useDatabase } from '@/db/database-context';
import { updateProjectService } from '@/db/repositories/project-services';
import { serviceNotesSchema, type ProjectService } from '@/domain/records/project-service';
import { Row, Section, Text, TextPrompt } from '@/ui';

export function ServiceNotesSection({ service }: { service: ProjectService }) {
  const database = useDatabase();
  const [isEditing, setIsEditing] = useState(false);
  const startEditing = () => setIsEditing(true);
  return (
    <>
      {service.notes.trim() === '' ? (
        <Section title="Notes">
          <Row
            icon="document"
            title="Add notes"
            subtitle="The account it’s under, its limits, why you chose it."
            onPress={startEditing}
          />
        </Section>
      ) : (
        <Section
          title="Notes"
          action={{ label: 'Edit', accessibilityLabel: 'Edit notes', onPress: startEditing }}
          isPadded
        >
          <Text selectable>{service.notes}</Text>
        </Section>
      )}
      {isEditing && (
        <TextPrompt
          title={service.catalogService.name}
          label="Notes"
          multiline
          initialValue={service.notes}
          footnote="Notes aren’t encrypted. Keep secrets in Credentials."
          schema={serviceNotesSchema}
          onSave={(notes) => updateProjectService(database, service.id, { notes })}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}
