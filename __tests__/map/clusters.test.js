import {
  createClusterIndex,
  listMapItems,
} from '../../src/screens/merchants/map/clusters';

const buildMerchantGrid = sideLength =>
  Array.from({ length: sideLength ** 2 }, (_, index) => ({
    id: String(index),
    lat: 40.7 + (index % sideLength) * 0.002,
    lng: -74 + Math.floor(index / sideLength) * 0.002,
  }));

test.each([6, 10.4, 13, 16])(
  'accounts for each of 2,500 merchants at zoom %d',
  zoom => {
    const items = listMapItems(createClusterIndex(buildMerchantGrid(50)), {
      zoom,
    });

    const merchantCount = items.reduce(
      (sum, { cluster }) => sum + (cluster?.merchantCount ?? 1),
      0,
    );
    expect(merchantCount).toBe(2500);
  },
);

test('lists only the merchants in and next to the viewport', () => {
  const clusterIndex = createClusterIndex([
    { id: 'inside', lat: 40.5, lng: -73.5 },
    { id: 'adjacent', lat: 40.5, lng: -72.75 },
    { id: 'distant', lat: 40.5, lng: -72 },
  ]);

  const items = listMapItems(clusterIndex, {
    zoom: 10,
    bounds: [-74, 40, -73, 41],
  });

  expect(items.map(item => item.merchant.id)).toEqual(['adjacent', 'inside']);
});
