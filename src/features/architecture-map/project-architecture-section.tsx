import { useRouter } from 'expo-router';
import { Pressable } from 'react-native';

import { useQuery } from '@/db/use-query';
import { loadProjectMap } from '@/operations/architecture-map/load-project-map';
import { opacities, QueryRow, Row, Section } from '@/ui';

import { MapThumbnail } from './canvas/map-thumbnail';
import { describeMap } from './describe-map';

export function ProjectArchitectureSection({ projectId }: { projectId: string }) {
  const router = useRouter();
  const query = useQuery(loadProjectMap, projectId);

  function openMap(): void {
    router.push(`/map/${projectId}`);
  }

  return (
    <Section title="Architecture">
      <QueryRow title="Map" query={query}>
        {(map) =>
          map && map.instances.length > 0 ? (
            <>
              <Pressable
                aria-hidden
                accessible={false}
                tabIndex={-1}
                onPress={openMap}
                style={({ pressed }) => pressed && { opacity: opacities.pressed }}
              >
                <MapThumbnail map={map} />
              </Pressable>
              <Row title="Open map" subtitle={describeMap(map)} hasChevron onPress={openMap} />
            </>
          ) : (
            <Row
              icon="architecture"
              iconColor="indigo"
              title="Map your architecture"
              subtitle="Show what runs where, and how it connects"
              hasChevron
              onPress={openMap}
            />
          )
        }
      </QueryRow>
    </Section>
  );
}
