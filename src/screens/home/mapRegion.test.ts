import { getRegionAround } from '../../utils/geo';
import { COVERED_EDGE_HEIGHT, getMapRegion } from './mapRegion';

const HOME = { lat: -30, lng: -51 };
const STRIP = { width: 390, visibleHeight: 150 };

function getVisibleLatDelta(sellers, frame) {
  const { latDelta } = getMapRegion(HOME, 5, sellers, frame);
  return (latDelta * frame.visibleHeight) / (frame.visibleHeight + 2 * COVERED_EDGE_HEIGHT);
}

it('fits the search radius into the width', () => {
  const { lngDelta } = getMapRegion(HOME, 5, [], STRIP);

  expect(lngDelta).toBeGreaterThan(getRegionAround(HOME, 5).lngDelta);
});

it('fits the whole search area into a square frame', () => {
  const visibleLatDelta = getVisibleLatDelta([], { width: 390, visibleHeight: 390 });

  expect(visibleLatDelta).toBeGreaterThan(getRegionAround(HOME, 5).latDelta);
});

it('zooms a strip out until a seller due north is clear of the header', () => {
  const visibleLatDelta = getVisibleLatDelta([{ ...HOME, lat: HOME.lat + 0.04 }], STRIP);

  expect(visibleLatDelta / 2).toBeGreaterThan(0.04);
});
