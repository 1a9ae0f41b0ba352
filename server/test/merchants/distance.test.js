import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { createTestApp } from '../helpers/app.js';
import { createMerchant, createSupporter } from '../helpers/factories.js';
import { listAllPages } from '../helpers/requests.js';

const EARTH_RADIUS_KM = 6371.0088;
const RADIANS_PER_DEGREE = Math.PI / 180;
const EDGE_FRACTIONS = [0.999999, 1.000001];

const app = await createTestApp();
const user = await createSupporter(app);

/** Rotates the origin's unit vector, so that it shares no formula with the server's haversine. */
function calculateDestination(origin, bearingDegrees, distanceKm) {
  const { sin, cos } = Math;
  const [lat, lng, bearing] = [origin.lat, origin.lng, bearingDegrees].map(
    degrees => degrees * RADIANS_PER_DEGREE,
  );
  const angle = distanceKm / EARTH_RADIUS_KM;
  const position = [cos(lat) * cos(lng), cos(lat) * sin(lng), sin(lat)];
  const north = [-sin(lat) * cos(lng), -sin(lat) * sin(lng), cos(lat)];
  const east = [-sin(lng), cos(lng), 0];
  const [x, y, z] = position.map(
    (component, axis) =>
      component * cos(angle) +
      (north[axis] * cos(bearing) + east[axis] * sin(bearing)) * sin(angle),
  );
  return {
    lat: Math.atan2(z, Math.hypot(x, y)) / RADIANS_PER_DEGREE,
    lng: Math.atan2(y, x) / RADIANS_PER_DEGREE,
  };
}

function defineRange(min, max) {
  return fc
    .integer({ min: min * 1e6, max: max * 1e6 })
    .map(value => value / 1e6);
}

const offsetsArbitrary = fc.array(
  fc.record({
    bearing: fc.oneof(fc.constantFrom(0, 90, 180, 270), defineRange(0, 360)),
    radiusFraction: fc.oneof(
      fc.constantFrom(...EDGE_FRACTIONS),
      defineRange(0.01, 0.99),
    ),
  }),
  { minLength: 12, maxLength: 12 },
);

async function assertSearchMatchesModel(origin, radiusKm, offsets) {
  await app.pool.query('DELETE FROM merchants');
  const expectedDistances = new Map();
  for (const { bearing, radiusFraction } of offsets) {
    const distanceKm = radiusKm * radiusFraction;
    const { id } = await createMerchant(
      app,
      calculateDestination(origin, bearing, distanceKm),
    );
    if (radiusFraction < 1) {
      expectedDistances.set(id, distanceKm);
    }
  }

  const items = await listAllPages(app, user, '/merchants', {
    ...origin,
    radiusKm,
    limit: 4,
  });

  assert.deepEqual(
    items.map(item => item.id).sort(),
    [...expectedDistances.keys()].sort(),
  );
  const distances = items.map(item => item.distanceKm);
  assert.deepEqual(
    distances,
    distances.toSorted((first, second) => first - second),
  );
  for (const { id, distanceKm } of items) {
    assert.ok(Math.abs(distanceKm / expectedDistances.get(id) - 1) < 1e-6);
  }
}

for (const [region, lat, lng] of [
  ['the contiguous states', defineRange(25, 49), defineRange(-125, -67)],
  ['Alaska', defineRange(55, 72), defineRange(-168, -130)],
  [
    'the east side of the antimeridian',
    defineRange(51, 53),
    defineRange(-180, -179.875),
  ],
  [
    'the west side of the antimeridian',
    defineRange(51, 53),
    defineRange(179.875, 180),
  ],
  ['the north pole', defineRange(89.5, 90), defineRange(-180, 180)],
]) {
  test(`returns exactly the merchants in the radius, in order, at ${region}`, async () => {
    await fc.assert(
      fc.asyncProperty(
        fc.record({ lat, lng }),
        fc.constantFrom(5, 10, 25, 50, 500),
        offsetsArbitrary,
        assertSearchMatchesModel,
      ),
      { seed: 3, numRuns: 15 },
    );
  });
}
