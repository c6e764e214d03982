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

test('merges two items that would hide each other into an expandable cluster', () => {
  const [cluster] = listMarkers([buildItem('a', 0), buildItem('b', 100)], 12).clusters;
  expect([cluster.count, cluster.isExpandable()]).toEqual([2, true]);
});

test('shows the same two items apart when zoomed in', () => {
  expect(listMarkers([buildItem('a', 0), buildItem('b', 100)], 16).items).toHaveLength(2);
});

test('keeps items at one site in a cluster at any zoom', () => {
  const [cluster] = listMarkers([buildItem('a', 0), buildItem('b', 0)], 21).clusters;
  expect([cluster.count, cluster.isExpandable()]).toEqual([2, false]);
});

test("keeps a cluster's id when an item is added elsewhere", () => {
  const items = [buildItem('b', 0), buildItem('c', 10)];
  expect(listMarkers([buildItem('a', 3000), ...items], 12).clusters[0].id).toBe(
    listMarkers(items, 12).clusters[0].id,
  );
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
