import { StyleSheet, View } from 'react-native';

import type { Project } from '@/domain/records/project';
import { Badge, Hero, sizes, spacing, Text } from '@/ui';

import { ProjectAvatar } from '../project-avatar';

/** A longer description gets a paragraph of its own below the name. */
const MAX_SUBTITLE_DESCRIPTION_LENGTH = 40;

export function ProjectHeader({ project }: { project: Project }) {
  const { name, description, category, tags } = project;
  const hasParagraph = description.length > MAX_SUBTITLE_DESCRIPTION_LENGTH;
  return (
    <>
      <Hero
        leading={<ProjectAvatar project={project} size={sizes.heroLogo} />}
        title={name}
        subtitle={[!hasParagraph && description, category].filter(Boolean).join(' · ')}
      />
      {hasParagraph && (
        <Text variant="callout" color="secondaryText" style={styles.description}>
          {description}
        </Text>
      )}
      {tags.length > 0 && (
        <View style={styles.tags}>
          {tags.map((tag) => (
            <Badge key={tag} label={tag} />
          ))}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  description: { paddingHorizontal: spacing.xs },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, paddingHorizontal: spacing.xs },
});
