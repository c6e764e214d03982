import type { Point } from '@waypost/domain/geo';
import Supercluster from 'supercluster';
import { TILE_SIZE, type Bounds } from './map-geometry';

/** Items that still form a cluster at this zoom level are at the same site. */
export const MAX_CLUSTER_ZOOM = 18;

/** A few items merge only where they would hide each other. Many merge sooner, which bounds the marker count. */
const SPARSE_MAP = { maxItemCount: 60, radius: 24 };
const DENSE_MAP_RADIUS = 80;

export type MapItem = Point & { id: string };

export interface ItemCluster<Item> extends Point {
  /** The id of one of its items, so that it survives a rebuild of the index. */
  id: string;
  count: number;
  listItems: () => Item[];
  /** Whether zooming in splits the cluster. */
  isExpandable: () => boolean;
}

export class ClusterIndex<Item extends MapItem> {
  private readonly index: Supercluster<{ item: Item }, { item: Item }>;

  constructor(items: Item[]) {
    this.index = new Supercluster({
      extent: TILE_SIZE,
      radius: items.length <= SPARSE_MAP.maxItemCount ? SPARSE_MAP.radius : DENSE_MAP_RADIUS,
      maxZoom: MAX_CLUSTER_ZOOM,
      reduce(cluster, { item }) {
        if (item.id < cluster.item.id) cluster.item = item;
      },
    });
    this.index.load(
      items.map((item) => ({
        type: 'Feature',
        geometry: { type: 'Point', coordinates: [item.lng, item.lat] },
        properties: { item },
      })),
    );
  }

  listMarkers(bounds: Bounds, zoom: number): { items: Item[]; clusters: ItemCluster<Item>[] } {
    const items: Item[] = [];
    const clusters: ItemCluster<Item>[] = [];
    for (const { geometry, properties } of this.index.getClusters(
      bounds,
      Math.min(MAX_CLUSTER_ZOOM, Math.round(zoom)),
    )) {
      if (!('cluster_id' in properties)) {
        items.push(properties.item);
        continue;
      }
      const [lng, lat] = geometry.coordinates as [number, number];
      const clusterId = properties.cluster_id;
      clusters.push({
        id: properties.item.id,
        lat,
        lng,
        count: properties.point_count,
        listItems: () => this.index.getLeaves(clusterId, Infinity).map((leaf) => leaf.properties.item),
        isExpandable: () => this.index.getClusterExpansionZoom(clusterId) <= MAX_CLUSTER_ZOOM,
      });
    }
    return { items, clusters };
  }
}
