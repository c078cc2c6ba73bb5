import { reorderEnvironments } from '@/db/repositories/environments';
import { useDatabase } from '@/db/database-context';
import { IconButton, ModalSheet, playSelectionHaptic, Row, Section, useSave } from '@/ui';

import { getEnvironmentAppearance, getEnvironmentTitle } from './environment-appearance';
import { moveId } from './move-id';

interface ReorderEnvironmentsSheetProps {
  environments: readonly { id: string; name: string }[];
  onClose: () => void;
}

export function ReorderEnvironmentsSheet({ environments, onClose }: ReorderEnvironmentsSheetProps) {
  const database = useDatabase();
  const { runSave, errorMessage } = useSave();

  function moveEnvironment(index: number, offset: -1 | 1) {
    playSelectionHaptic();
    void runSave(() => reorderEnvironments(database, moveId(environments, index, offset)));
  }

  return (
    <ModalSheet
      title="Reorder environments"
      onClose={onClose}
      action={{ label: 'Done', onPress: onClose }}
      errorMessage={errorMessage}
    >
      <Section footer="The architecture map uses this order too.">
        {environments.map(({ id, name }, index) => (
          <Row
            key={id}
            title={getEnvironmentTitle(name)}
            {...getEnvironmentAppearance(name)}
            trailing={
              <>
                <IconButton
                  label={`Move ${name} up`}
                  icon="arrowUp"
                  color="accent"
                  isDisabled={index === 0}
                  onPress={() => moveEnvironment(index, -1)}
                />
                <IconButton
                  label={`Move ${name} down`}
                  icon="arrowDown"
                  color="accent"
                  isDisabled={index === environments.length - 1}
                  onPress={() => moveEnvironment(index, 1)}
                />
              </>
            }
          />
        ))}
      </Section>
    </ModalSheet>
  );
}
