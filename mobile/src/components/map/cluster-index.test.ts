import { offsetPoint } from '@waypost/domain/geo';
import { ClusterIndex } from './cluster-index';
import { calculateBounds } from './map-geometry';

const CENTER = { lat: 38.9, lng: -77.03 };

function buildItem(id, northM, eastM = 0) {
  return { id, ...offsetPoint(CENTER, northM, eastM) };
}

function listMarkers(items, zoom) {
  return new ClusterIndex(items).listMarkers(
    calculateBounds({ center: CENTER, zoom }, { width: 390, height: 844 }),
    zoom,
  );
}

test('merges two items that would hide each other', () => {
  const [cluster] = listMarkers([buildItem('a', 0), buildItem('b', 100)], 12).clusters;
  expect(cluster.count).toBe(2);
});

test("shows the items apart at their cluster's expansionZoom", () => {
  const items = [buildItem('a', 0), buildItem('b', 100)];
  const [{ expansionZoom }] = listMarkers(items, 12).clusters;
  expect(listMarkers(items, expansionZoom).items).toHaveLength(2);
});

test('keeps items at one site in a cluster at any zoom', () => {
  const [cluster] = listMarkers([buildItem('a', 0), buildItem('b', 0)], 21).clusters;
  expect(cluster).toMatchObject({ count: 2, expansionZoom: null });
});

test("keeps a cluster's id when an item is added elsewhere", () => {
  const items = [buildItem('b', 0), buildItem('c', 10)];
  expect(listMarkers([buildItem('a', 3000), ...items], 12).clusters[0].id).toBe(
    listMarkers(items, 12).clusters[0].id,
  );
});

test('draws the clusters of two dense layers in one row when they would overlap', () => {
  const [firstCluster, secondCluster] = [0, 20].map((northM) => {
    const items = Array.from({ length: 100 }, (_, index) => buildItem(String(index), northM, index * 10));
    return listMarkers(items, 11).clusters[0];
  });
  expect(firstCluster.lat).toBe(secondCluster.lat);
});

test.each([10, 11.5, 12.5, 13.5, 14.5, 16])(
  'shows at most 120 markers for 2,000 items at zoom %d',
  (zoom) => {
    const items = Array.from({ length: 2000 }, (_, index) =>
      buildItem(String(index), ((index % 50) - 25) * 300, (Math.floor(index / 50) - 20) * 300),
    );
    const markers = listMarkers(items, zoom);
    expect(markers.items.length + markers.clusters.length).toBeLessThanOrEqual(120);
  },
);
