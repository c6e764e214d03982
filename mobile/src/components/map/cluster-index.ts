import type { Point } from '@waypost/domain/geo';
import Supercluster from 'supercluster';
import { projectPoint, TILE_SIZE, unprojectPixel, type Bounds } from './map-geometry';

/** Items that still form a cluster at this zoom level are at the same site. */
export const MAX_CLUSTER_ZOOM = 18;

/** A few items merge only where they would hide each other. Many merge sooner, which bounds the marker count. */
const SPARSE_MAP = { maxItemCount: 60, radius: 24 };
const DENSE_MAP_RADIUS = 104;
/** The height of a task cluster's marker with an employee cluster's marker below it. */
const CLUSTER_ROW_HEIGHT = 66;

export type MapItem = Point & { id: string };

export interface ItemCluster<Item> extends Point {
  /** The id of one of its items, so that it survives a rebuild of the index. */
  id: string;
  count: number;
  listItems: () => Item[];
  /** The zoom level at which the cluster splits. Null when its items are at the same site. */
  expansionZoom: number | null;
}

/** Each layer is clustered separately. Shared rows keep one layer's clusters from hiding the other's. */
function alignToRow(point: Point, zoom: number): Point {
  const { x, y } = projectPoint(point, zoom);
  return unprojectPixel({ x, y: Math.round(y / CLUSTER_ROW_HEIGHT) * CLUSTER_ROW_HEIGHT }, zoom);
}

export class ClusterIndex<Item extends MapItem> {
  private readonly index: Supercluster<{ item: Item }, { item: Item }>;
  private readonly isDense: boolean;

  constructor(items: Item[]) {
    this.isDense = items.length > SPARSE_MAP.maxItemCount;
    this.index = new Supercluster({
      extent: TILE_SIZE,
      radius: this.isDense ? DENSE_MAP_RADIUS : SPARSE_MAP.radius,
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
      const expansionZoom = this.index.getClusterExpansionZoom(clusterId);
      const isExpandable = expansionZoom <= MAX_CLUSTER_ZOOM;
      clusters.push({
        id: properties.item.id,
        ...(this.isDense && isExpandable ? alignToRow({ lat, lng }, zoom) : { lat, lng }),
        count: properties.point_count,
        listItems: () => this.index.getLeaves(clusterId, Infinity).map((leaf) => leaf.properties.item),
        expansionZoom: isExpandable ? expansionZoom : null,
      });
    }
    return { items, clusters };
  }
}
