import {
  fitCamera,
  getOverviewCamera,
  getSelectionCamera,
} from '../../src/screens/merchants/map/camera';

// 512 points remain inside the padding, which is the width of the world at zoom 0.
const SIZE = { width: 616, height: 616 };
const DEGREES_AT_ZOOM_10 = 360 / 2 ** 10;

test('fits a span of longitude to the width', () => {
  const points = [
    { lat: 0, lng: 0 },
    { lat: 0, lng: DEGREES_AT_ZOOM_10 },
  ];

  expect(fitCamera(points, SIZE).zoom).toBeCloseTo(10);
});

test('zooms out one level for the same span of latitude at 60 degrees north', () => {
  const points = [
    { lat: 60 - DEGREES_AT_ZOOM_10 / 2, lng: -150 },
    { lat: 60 + DEGREES_AT_ZOOM_10 / 2, lng: -150 },
  ];

  expect(fitCamera(points, SIZE).zoom).toBeCloseTo(9);
});

test('never zooms out beyond the bundled tiles', () => {
  const points = [
    { lat: 40, lng: -74 },
    { lat: 41, lng: -73 },
  ];

  expect(fitCamera(points, { width: 320, height: 0 }).zoom).toBe(6);
});

test('centers the overview between the origin and the merchants', () => {
  const camera = getOverviewCamera({
    merchants: [{ lat: 40.5, lng: -73.5 }],
    origin: { lat: 40, lng: -74 },
    radiusKm: 50,
    size: SIZE,
  });

  expect(camera.center).toEqual([-73.75, 40.25]);
});

test('shows the surroundings of a single merchant when there is no origin', () => {
  const camera = getOverviewCamera({
    merchants: [{ lat: 21.3, lng: -157.8 }],
    origin: null,
    radiusKm: 10,
    size: SIZE,
  });

  expect(camera).toEqual({ center: [-157.8, 21.3], zoom: 12.9 });
});

test('frames the search radius when no merchant matches', () => {
  const camera = getOverviewCamera({
    merchants: [],
    origin: { lat: 0, lng: 0 },
    radiusKm: 50,
    size: SIZE,
  });

  // 100 km is 1/400 of the equator.
  expect(camera.zoom).toBeCloseTo(8.645);
});

test('centers south of a selected marker, which leaves room for its card', () => {
  const size = { width: 390, height: 512 };

  const { center } = getSelectionCamera({ lngLat: [10, 0], zoom: 10, size });

  expect(center).toEqual([10, expect.closeTo(-0.0633, 4)]);
});
