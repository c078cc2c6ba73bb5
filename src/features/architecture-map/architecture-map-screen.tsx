import { Stack, useRouter } from 'expo-router';
import { useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useQuery } from '@/db/use-query';
import type { Size } from '@/domain/architecture-map/geometry';
import type { MapTarget } from '@/domain/architecture-map/hit-test';
import { layoutMap } from '@/domain/architecture-map/layout-map';
import { loadProjectMap, type ProjectMap } from '@/operations/architecture-map/load-project-map';
import { CanvasScreen, QueryScreen, type HeaderAction } from '@/ui';

import { MapCanvas, type MapCanvasHandle } from './canvas/map-canvas';
import { describeMap } from './describe-map';
import { MapEmptyScreen } from './map-empty-screen';
import { MapList } from './map-list';
import { MapToolbar, useToolbarInset } from './map-toolbar';
import { useConnectMode } from './use-connect-mode';

export function ArchitectureMapScreen({ projectId }: { projectId: string }) {
  const query = useQuery(loadProjectMap, projectId);
  return (
    <QueryScreen query={query} recordName="project">
      {(map) =>
        map.instances.length === 0 ? <MapEmptyScreen map={map} /> : <MapScreen map={map} />
      }
    </QueryScreen>
  );
}

function MapScreen({ map }: { map: ProjectMap }) {
  const router = useRouter();
  const canvasRef = useRef<MapCanvasHandle>(null);
  const [size, setSize] = useState<Size | null>(null);
  const [isListShown, setIsListShown] = useState(false);
  const bottomInset = useToolbarInset();
  const { isConnecting, orderingConnections, source, toggleConnecting, selectInstance } =
    useConnectMode(map);
  const layout = useMemo(() => layoutMap(map, orderingConnections), [map, orderingConnections]);

  function addInstance(environmentId?: string): void {
    router.navigate({
      pathname: '/sheets/instance',
      params: { projectId: map.projectId, environmentId },
    });
  }

  function handlePressTarget({ kind, id }: MapTarget): void {
    if (kind === 'instance' && isConnecting) return selectInstance(id);
    // A tap that misses the target instance must not open an editor instead.
    if (source) return;

    if (kind === 'instance') router.navigate(`/sheets/instance?instanceId=${id}`);
    if (kind === 'connection') router.navigate(`/sheets/connection?connectionId=${id}`);
    if (kind === 'emptyColumn') addInstance(id);
  }

  const viewProps = {
    layout,
    bottomInset,
    selectedId: source?.id,
    onPressTarget: handlePressTarget,
  };
  const actions: HeaderAction[] = [
    {
      label: isListShown ? 'Show as map' : 'Show as list',
      icon: isListShown ? 'architecture' : 'list',
      onPress: () => setIsListShown(!isListShown),
    },
    { label: 'Add instance', icon: 'add', onPress: () => addInstance() },
  ];

  return (
    <CanvasScreen title="Architecture" actions={actions}>
      {/* From iOS 26, a swipe anywhere goes back by default, which would take over panning. */}
      <Stack.Screen options={{ fullScreenGestureEnabled: false }} />
      <View
        testID="map-area"
        style={styles.area}
        onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      >
        {isListShown && <MapList {...viewProps} isConnecting={isConnecting} />}
        {!isListShown && size && (
          <MapCanvas
            {...viewProps}
            ref={canvasRef}
            size={size}
            accessibilityLabel={`Architecture map: ${describeMap(map)}. Choose “Show as list” to read or edit it.`}
          />
        )}
      </View>
      <MapToolbar
        isConnecting={isConnecting}
        canConnect={map.instances.length > 1}
        sourceName={source?.name}
        onToggleConnecting={toggleConnecting}
        onFit={isListShown ? undefined : () => canvasRef.current?.fitMap()}
      />
    </CanvasScreen>
  );
}

const styles = StyleSheet.create({ area: { flex: 1 } });
