import { Image } from 'expo-image';
import { useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Project } from '@/domain/records/project';
import { useDependencies } from '@/platform/dependencies-context';
import { SystemIcon, Text, tileColors, type TileColor } from '@/ui';

const AVATAR_COLORS: TileColor[] = ['indigo', 'teal', 'orange', 'pink', 'blue', 'green', 'purple'];
const RADIUS_TO_SIZE_RATIO = 0.27;
const GLYPH_TO_SIZE_RATIO = 0.42;

/** The color depends only on the name, so it is the same on every device. */
function getAvatarColor(name: string): string {
  const codeSum = [...name].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return tileColors[AVATAR_COLORS[codeSum % AVATAR_COLORS.length] ?? 'gray'];
}

interface ProjectAvatarProps {
  project: Pick<Project, 'name' | 'logoUri'>;
  size: number;
}

/** The project's logo, or its initial until a logo is on this device. */
export function ProjectAvatar({ project: { name, logoUri }, size }: ProjectAvatarProps) {
  const { fileStore } = useDependencies();
  const uri = useSyncExternalStore(fileStore.subscribe, () => logoUri && fileStore.getUri(logoUri));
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
    <View aria-hidden style={[styles.avatar, frame, { backgroundColor: getAvatarColor(name) }]}>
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
