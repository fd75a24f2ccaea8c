import { act, render, screen, userEvent } from '@testing-library/react-native';
import { useImperativeHandle } from 'react';
import { i18n } from '../../i18n/i18n';
import { PlatformContext } from '../../platform/PlatformContext';
import { RouteMap } from './RouteMap';

const DESTINATION = { lat: -30, lng: -51 };

const moveCamera = jest.fn();
const MapView = jest.fn(function SpyMapView({ ref }) {
  useImperativeHandle(ref, () => ({ moveCamera }));
  return null;
});

beforeAll(() => i18n.changeLanguage('en'));
afterEach(() => jest.clearAllMocks());

/** A map whose seller is `degreesWest` of the destination. 0.01 degrees is about 1 km. */
function buildMap(degreesWest, heading = 90) {
  const seller = { lat: DESTINATION.lat, lng: DESTINATION.lng - degreesWest, heading };
  return (
    <PlatformContext value={{ MapView }}>
      <RouteMap destination={DESTINATION} seller={seller} />
    </PlatformContext>
  );
}

function getMapProps() {
  return MapView.mock.lastCall[0];
}

it('follows a seller who leaves the visible region', () => {
  render(buildMap(0.01));

  screen.rerender(buildMap(0.04));

  expect(moveCamera.mock.lastCall[0].lng).toBeCloseTo(-51.02, 5);
});

it('zooms in when the seller has covered more than half of the route', () => {
  render(buildMap(0.04));

  screen.rerender(buildMap(0.01));

  expect(moveCamera.mock.lastCall[0].lngDelta).toBeLessThan(getMapProps().initialRegion.lngDelta);
});

it('keeps the camera still while the seller moves within the visible region', () => {
  render(buildMap(0.01));

  screen.rerender(buildMap(0.009));

  expect(moveCamera).not.toHaveBeenCalled();
});

it('does not move the camera after a drag and three pings', () => {
  render(buildMap(0.01));
  act(getMapProps().onUserGesture);

  [0.04, 0.08, 0.001].forEach((degreesWest) => screen.rerender(buildMap(degreesWest)));

  expect(moveCamera).not.toHaveBeenCalled();
});

it('returns to the route on Recenter, also when the seller has not moved', async () => {
  render(buildMap(0.01));
  act(getMapProps().onUserGesture);

  await userEvent.press(screen.getByRole('button', { name: 'Recenter' }));

  expect(moveCamera).toHaveBeenCalledWith(getMapProps().initialRegion);
});

it.each([
  { heading: 90, degreesWest: -0.01, expectedImage: 'scooterRight' },
  { heading: 270, degreesWest: 0.01, expectedImage: 'scooterLeft' },
  { heading: null, degreesWest: -0.01, expectedImage: 'scooterLeft' },
])('draws $expectedImage at heading $heading', ({ heading, degreesWest, expectedImage }) => {
  render(buildMap(degreesWest, heading));

  expect(getMapProps().markers.at(-1).image).toBe(expectedImage);
});
