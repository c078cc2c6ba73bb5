import { useMemo } from 'react';
import { View } from 'react-native';

import type { MapConnection, MapInstance } from '@/domain/architecture-map/architecture-map';
import type { MapTarget } from '@/domain/architecture-map/hit-test';
import type { MapLayout } from '@/domain/architecture-map/layout-map';
import { getEnvironmentTitle } from '@/features/environments/environment-appearance';
import { GroupedList, IconTile, Row, sizes, type ListSection } from '@/ui';

import { listInstanceDetails } from './describe-map';
import { InstanceLogo } from './instance-logo';

interface InstanceItem {
  id: string;
  instance: MapInstance;
}

interface ConnectionItem {
  id: string;
  fromName: string;
  toName: string;
  details: string[];
}

type MapItem = InstanceItem | ConnectionItem;

function listSections({ columns, nodes, arrows }: MapLayout): ListSection<MapItem>[] {
  const instancesById = new Map(nodes.map(({ instance }) => [instance.id, instance]));
  const titlesById = new Map(columns.map(({ environment }) => [environment.id, environment.name]));

  function createConnectionItem({ id, label, fromInstanceId, toInstanceId }: MapConnection) {
    const from = instancesById.get(fromInstanceId);
    const to = instancesById.get(toInstanceId);
    if (!from || !to) return [];
    const titles = new Set([from, to].map(({ environmentId }) => titlesById.get(environmentId)));
    const location = [...titles].join(' to ');
    return {
      id,
      fromName: from.name,
      toName: to.name,
      details: label ? [label, location] : [location],
    };
  }

  return [
    ...[...titlesById].map(([environmentId, title]) => ({
      key: environmentId,
      title: getEnvironmentTitle(title),
      items: nodes
        .filter(({ instance }) => instance.environmentId === environmentId)
        .map(({ instance }) => ({ id: instance.id, instance })),
    })),
    {
      key: 'connections',
      title: 'Connections',
      items: arrows.flatMap(({ connection }) => createConnectionItem(connection)),
    },
  ];
}

function getItemKey({ id }: MapItem): string {
  return id;
}

interface MapListProps {
  layout: MapLayout;
  bottomInset: number;
  isConnecting: boolean;
  selectedId: string | undefined;
  onPressTarget: (target: MapTarget) => void;
}

/** The map's text equivalent. Every action of the canvas is available in it. */
export function MapList({
  layout,
  bottomInset,
  isConnecting,
  selectedId,
  onPressTarget,
}: MapListProps) {
  const sections = useMemo(() => listSections(layout), [layout]);

  function renderItem(item: MapItem) {
    if ('instance' in item) {
      return (
        <Row
          leading={<InstanceLogo service={item.instance.service} />}
          title={item.instance.name}
          subtitle={listInstanceDetails(item.instance).join(' · ')}
          isSelected={isConnecting ? item.id === selectedId : undefined}
          selectionRole="radio"
          onPress={() => onPressTarget({ kind: 'instance', id: item.id })}
        />
      );
    }
    return (
      <Row
        leading={<IconTile icon="connect" size={sizes.rowLogo} />}
        title={`${item.fromName} to ${item.toName}`}
        subtitle={item.details.join(' · ')}
        onPress={() => onPressTarget({ kind: 'connection', id: item.id })}
      />
    );
  }

  return (
    <GroupedList
      sections={sections}
      getKey={getItemKey}
      renderItem={renderItem}
      footer={<View style={{ height: bottomInset }} />}
    />
  );
}
