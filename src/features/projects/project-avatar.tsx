import { Image } from 'expo-image';
import { useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Project } from '@/domain/records/project';
import { useDependencies } from '@/platform/dependencies-context';
import { SystemIcon, Text } from '@/ui';

import { useAvatarColor } from './avatar-colors';

const RADIUS_TO_SIZE_RATIO = 0.27;
const GLYPH_TO_SIZE_RATIO = 0.42;

interface ProjectAvatarProps {
  project: Pick<Project, 'name' | 'logoUri'>;
  size: number;
}

/** The project's logo, or its initial until a logo is on this device. */
export function ProjectAvatar({ project: { name, logoUri }, size }: ProjectAvatarProps) {
  const { fileStore } = useDependencies();
  const uri = useSyncExternalStore(fileStore.subscribe, () => logoUri && fileStore.getUri(logoUri));
  const backgroundColor = useAvatarColor(name);
  const frame = { width: size, height: size, borderRadius: size * RADIUS_TO_SIZE_RATIO };
  if (uri) {
    // A copy in the image library's disk cache would outlive Wipe Data.
    return (
      <Image
        testID="project-logo"
        alt=""
        source={{ uri }}
        recyclingKey={uri}
        cachePolicy="memory"
        style={frame}
      />
    );
  }

  const [initial] = name.trim();
  const glyphSize = size * GLYPH_TO_SIZE_RATIO;
  return (
    <View aria-hidden style={[styles.avatar, frame, { backgroundColor }]}>
      {initial === undefined ? (
        <SystemIcon name="layers" color="onColor" size={glyphSize} />
      ) : (
        <Text
          variant="title"
          color="onColor"
          allowFontScaling={false}
          style={{ fontSize: glyphSize }}
        >
          {initial.toUpperCase()}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderCurve: 'continuous' },
});
