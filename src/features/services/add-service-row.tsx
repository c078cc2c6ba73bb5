import { useRouter } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Project } from '@/domain/records/project';
import { Menu, Row, RowFrame, sizes, spacing, SystemIcon, Text } from '@/ui';

const LABEL = 'Add a service';

interface AddServiceRowProps {
  projects: readonly Project[];
  projectServiceIds: readonly string[];
  /** Called when exactly one service was attached through this row. */
  onAdd: (projectServiceId: string) => void;
}

/** Opens the catalog above an editor, which keeps its input. */
export function AddServiceRow({ projects, projectServiceIds, onAdd }: AddServiceRowProps) {
  const router = useRouter();
  const [previousIds, setPreviousIds] = useState<ReadonlySet<string> | null>(null);
  const addedIds = previousIds ? projectServiceIds.filter((id) => !previousIds.has(id)) : [];
  const addedId = addedIds.length === 1 ? addedIds[0] : undefined;

  const reportAddedService = useEffectEvent(onAdd);
  useEffect(() => {
    if (addedId !== undefined) reportAddedService(addedId);
  }, [addedId]);

  function openCatalog(projectId: string) {
    setPreviousIds(new Set(projectServiceIds));
    router.push({ pathname: '/sheets/catalog', params: { projectId } });
  }

  const [firstProject] = projects;
  if (!firstProject) return null;
  const menuItems = projects.map(({ id, name }) => ({
    label: `To ${name}`,
    onSelect: () => openCatalog(id),
  }));
  return projects.length === 1 ? (
    <Row title={LABEL} titleColor="accent" onPress={() => openCatalog(firstProject.id)} />
  ) : (
    <RowFrame>
      <Menu label={LABEL} items={menuItems}>
        <View style={styles.trigger}>
          <Text color="accent">{LABEL}</Text>
          <SystemIcon name="chevronDown" color="accent" size={sizes.smallIcon} />
        </View>
      </Menu>
    </RowFrame>
  );
}

const styles = StyleSheet.create({
  trigger: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
});
