import Ionicons from '@expo/vector-icons/Ionicons';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { pressButton } from '../../../test/actions';
import { animateToRegion } from '../../../test/fakeMaps';
import { i18n } from '../../i18n/i18n';
import { NativeMapView } from '../../platform/native/NativeMapView';
import { PlatformContext } from '../../platform/PlatformContext';
import { RouteMap } from './RouteMap';

jest.mock('react-native-maps', () => jest.requireActual('../../../test/fakeMaps'));

const DESTINATION = { lat: -30, lng: -51 };

beforeAll(() => Promise.all([i18n.changeLanguage('en'), Ionicons.loadFont()]));

/** A map whose seller is `degreesWest` of the destination. 0.01 degrees is about 1 km. */
function buildMap(degreesWest, heading = 90) {
  const seller = { lat: DESTINATION.lat, lng: DESTINATION.lng - degreesWest, heading };
  return (
    <PlatformContext value={{ MapView: NativeMapView }}>
      <RouteMap destination={DESTINATION} seller={seller} />
    </PlatformContext>
  );
}

function getNativeMap() {
  return screen.getByLabelText('Delivery map');
}

function renderMap(degreesWest, heading?) {
  render(buildMap(degreesWest, heading));
  fireEvent(getNativeMap(), 'mapReady');
  animateToRegion.mockClear();
}

function moveSeller(degreesWest) {
  screen.rerender(buildMap(degreesWest));
}

it('follows a seller who leaves the visible region', () => {
  renderMap(0.01);

  moveSeller(0.04);

  expect(animateToRegion.mock.lastCall[0].longitude).toBeCloseTo(-51.02, 5);
});

it('zooms in when the seller has covered more than half of the route', () => {
  renderMap(0.04);
  const { initialRegion } = getNativeMap().props;

  moveSeller(0.01);

  expect(animateToRegion.mock.lastCall[0].longitudeDelta).toBeLessThan(
    initialRegion.longitudeDelta,
  );
});

it('keeps the camera still while the seller moves within the visible region', () => {
  renderMap(0.01);

  moveSeller(0.009);

  expect(animateToRegion).not.toHaveBeenCalled();
});

it('does not move the camera after a drag and three pings', () => {
  renderMap(0.01);
  fireEvent(getNativeMap(), 'panDrag');

  [0.04, 0.08, 0.001].forEach(moveSeller);

  expect(animateToRegion).not.toHaveBeenCalled();
});

it('returns to the route on Recenter, also when the seller has not moved', async () => {
  renderMap(0.01);
  fireEvent(getNativeMap(), 'panDrag');

  await pressButton('Recenter');

  expect(animateToRegion.mock.lastCall[0]).toEqual(getNativeMap().props.initialRegion);
});

it.each([
  { heading: 90, degreesWest: -0.01, expectedImage: 'scooterRight' },
  { heading: 270, degreesWest: 0.01, expectedImage: 'scooterLeft' },
  { heading: null, degreesWest: -0.01, expectedImage: 'scooterLeft' },
])('draws $expectedImage at heading $heading', ({ heading, degreesWest, expectedImage }) => {
  renderMap(degreesWest, heading);

  expect(screen.UNSAFE_getByType(NativeMapView).props.markers.at(-1).image).toBe(expectedImage);
});
