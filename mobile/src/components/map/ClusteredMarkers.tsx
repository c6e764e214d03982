import { Fragment, useCallback, useEffect, useMemo, useRef, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import type { MapCamera } from '../../services/map-components';
import { ClusterIndex, MAX_CLUSTER_ZOOM, type ItemCluster, type MapItem } from './cluster-index';
import { ClusterMarker, type ClusterKind } from './ClusterMarker';
import { calculateBounds } from './map-geometry';
import type { MapFocus } from './MapCanvas';

/** Markers are rendered in an area this many times the window's size, so that a short pan shows no blank. */
const RENDERED_AREA_SCALE = 1.6;

interface ClusteredMarkersProps<Item> {
  /** Each new array is indexed again, so memoise it. */
  items: Item[];
  camera: MapCamera;
  renderItem: (item: Item) => ReactNode;
  getClusterKind?: (cluster: ItemCluster<Item>) => ClusterKind;
  /** Called for a pressed cluster, with the focus that splits it. */
  onFocusChange: (focus: MapFocus) => void;
  /** Called instead for a pressed cluster whose items are at the same site. */
  onOpenItems: (items: Item[]) => void;
}

/** Renders the items near the camera, and merges those that are close together. */
export function ClusteredMarkers<Item extends MapItem>({
  items,
  camera,
  renderItem,
  getClusterKind,
  onFocusChange,
  onOpenItems,
}: ClusteredMarkersProps<Item>): ReactNode {
  const { width, height } = useWindowDimensions();
  const index = useMemo(() => new ClusterIndex(items), [items]);
  const renderedSize = { width: width * RENDERED_AREA_SCALE, height: height * RENDERED_AREA_SCALE };
  const markers = index.listMarkers(calculateBounds(camera, renderedSize), camera.zoom);

  function openCluster(clusterId: string): void {
    const cluster = markers.clusters.find(({ id }) => id === clusterId);
    if (!cluster) return;
    const points = cluster.listItems();
    if (cluster.expansionZoom === null) onOpenItems(points);
    else onFocusChange({ points, minZoom: cluster.expansionZoom, maxZoom: MAX_CLUSTER_ZOOM });
  }

  // The handler keeps its identity, so that a change in one cluster does not render the others.
  const openClusterRef = useRef(openCluster);
  useEffect(() => {
    openClusterRef.current = openCluster;
  });
  const handlePress = useCallback((clusterId: string) => openClusterRef.current(clusterId), []);

  return (
    <>
      {markers.items.map((item) => (
        <Fragment key={item.id}>{renderItem(item)}</Fragment>
      ))}
      {markers.clusters.map((cluster) => (
        <ClusterMarker
          key={cluster.id}
          id={cluster.id}
          kind={getClusterKind?.(cluster) ?? 'tasks'}
          count={cluster.count}
          lat={cluster.lat}
          lng={cluster.lng}
          onPress={handlePress}
        />
      ))}
    </>
  );
}
