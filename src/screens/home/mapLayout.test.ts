import { array, assert, constantFrom, integer, property, record } from 'fast-check';
import { getRegionAround } from '../../utils/geo';
import { getMapRegion, layOutMarkers } from './mapLayout';

const PIN_DIAMETER = 40;
// On the equator, a degree has the same length in both directions.
const HOME = { lat: 0, lng: 0 };
const VIEWPORT = { center: HOME, radiusKm: 5, width: 320, visibleHeight: 72 };
const DEGREES_PER_DP = getMapRegion(VIEWPORT).lngDelta / VIEWPORT.width;

function buildSeller({ x, y }) {
  return { lat: y * DEGREES_PER_DP, lng: x * DEGREES_PER_DP };
}

function listPinPoints(points, visibleHeight = VIEWPORT.visibleHeight) {
  return layOutMarkers(points.map(buildSeller), { ...VIEWPORT, visibleHeight })
    .filter(({ image }) => image === 'seller')
    .map(({ position: { lat, lng } }) => ({ x: lng / DEGREES_PER_DP, y: lat / DEGREES_PER_DP }));
}

/** Runs `checkPins` for up to 50 sellers anywhere in the radius, on maps of each height. */
function assertForAnySellers(checkPins) {
  const offset = integer({ min: -140, max: 140 });
  const sellerPoints = array(record({ x: offset, y: offset }), { maxLength: 50, size: 'max' });
  assert(
    property(sellerPoints, constantFrom(72, 152, 320), (points, visibleHeight) =>
      checkPins(listPinPoints(points, visibleHeight), visibleHeight),
    ),
    { seed: 1 },
  );
}

it('fits the search radius into the width', () => {
  expect(getMapRegion(VIEWPORT).lngDelta).toBeGreaterThan(getRegionAround(HOME, 5).lngDelta);
});

it('draws no pin over another pin or the home marker', () => {
  assertForAnySellers((pins) => {
    const points = [{ x: 0, y: 0 }, ...pins];
    const distances = points.flatMap((a, index) =>
      points.slice(0, index).map((b) => Math.hypot(a.x - b.x, a.y - b.y)),
    );

    expect(Math.min(...distances)).toBeGreaterThan(PIN_DIAMETER);
  });
});

it('draws every pin wholly in view', () => {
  assertForAnySellers((pins, visibleHeight) => {
    const clippedPins = pins.filter(
      ({ x, y }) =>
        2 * Math.abs(x) + PIN_DIAMETER > VIEWPORT.width ||
        2 * Math.abs(y) + PIN_DIAMETER > visibleHeight,
    );

    expect(clippedPins).toEqual([]);
  });
});

it('does not move a pin that has room', () => {
  expect(listPinPoints([{ x: -80, y: 10 }])).toEqual([
    { x: expect.closeTo(-80), y: expect.closeTo(10) },
  ]);
});

it('gives a pin to each of three sellers at one position next to home', () => {
  expect(listPinPoints(Array(3).fill({ x: -5, y: 2 }))).toHaveLength(3);
});

it('draws a sixth seller as a dot at their position, below the pins', () => {
  const sixthSeller = buildSeller({ x: -100, y: -100 });
  const sellers = [...Array(5).fill(buildSeller({ x: 0, y: 60 })), sixthSeller];

  const [lowestMarker] = layOutMarkers(sellers, { ...VIEWPORT, visibleHeight: 320 });

  expect(lowestMarker).toMatchObject({ image: 'sellerDot', position: sixthSeller });
});
