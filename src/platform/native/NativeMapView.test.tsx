import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Platform } from 'react-native';
import { animateMarkerToCoordinate, animateToRegion } from '../../../test/fakeMaps';
import { ThemeProvider } from '../../theme/ThemeProvider';
import { NativeMapView } from './NativeMapView';

jest.mock('react-native-maps', () => jest.requireActual('../../../test/fakeMaps'));

const REGION = { lat: -30, lng: -51, latDelta: 0.01, lngDelta: 0.01 };
const HOME_MARKER = { id: 'home', image: 'home', label: 'Home', position: REGION };

function buildMap({ scooterLat = -30, ...props } = {}) {
  const position = { lat: scooterLat, lng: -51 };
  const scooter = {
    id: 'scooter',
    image: 'scooterLeft',
    label: 'Driver',
    position,
    glideDurationMs: 4500,
  };
  return <NativeMapView label="Map" initialRegion={REGION} markers={[scooter]} {...props} />;
}

function moveScooter(scooterLat) {
  screen.rerender(buildMap({ scooterLat }));
  jest.advanceTimersByTime(1000);
}

beforeEach(() => jest.clearAllMocks());

it('draws a marker through `image` on Android and as a child view on iOS', () => {
  render(buildMap());

  expect({
    hasImageProp: screen.getByLabelText('Driver').props.image !== undefined,
    hasChildView: screen.queryByTestId('markerImage') !== null,
  }).toEqual({ hasImageProp: Platform.OS === 'android', hasChildView: Platform.OS === 'ios' });
});

it.each([
  ['marker', { markers: [{ ...HOME_MARKER, id: 'work' }, HOME_MARKER] }],
  ['line', { markers: [HOME_MARKER], line: [REGION, REGION] }],
])('inserts no new %s before an existing child of the map', (_childType, props) => {
  render(buildMap({ markers: [HOME_MARKER] }));
  const [firstChild] = screen.getByLabelText('Map').children;

  screen.rerender(buildMap(props));

  expect(screen.getByLabelText('Map').children.indexOf(firstChild)).toBe(0);
});

it('does not animate a marker to its first position', () => {
  render(buildMap({ scooterLat: -30 }));

  moveScooter(-30);

  expect(animateMarkerToCoordinate).not.toHaveBeenCalled();
});

it('animates a marker to its second position in whole seconds', () => {
  render(buildMap({ scooterLat: -30 }));

  moveScooter(-30.001);

  expect(animateMarkerToCoordinate.mock.calls).toEqual([
    [{ latitude: -30.001, longitude: -51 }, 5000],
  ]);
});

describe('positions that arrive during an animation', () => {
  beforeEach(() => {
    render(buildMap({ scooterLat: -30 }));
    [-30.001, -30.002, -30.003].forEach(moveScooter);
  });

  it('start no second animation', () => {
    expect(animateMarkerToCoordinate).toHaveBeenCalledTimes(1);
  });

  it('move the marker to the latest one afterwards', () => {
    jest.advanceTimersByTime(5000);

    const latitudes = animateMarkerToCoordinate.mock.calls.map(([{ latitude }]) => latitude);
    expect(latitudes).toEqual([-30.001, -30.003]);
  });
});

it.each([true, false])('remounts at a theme change only when locked (%s)', (isLocked) => {
  render(<ThemeProvider preference="light">{buildMap({ isLocked })}</ThemeProvider>);
  const lightMap = screen.getByLabelText('Map');

  screen.rerender(<ThemeProvider preference="dark">{buildMap({ isLocked })}</ThemeProvider>);

  expect(screen.getByLabelText('Map') !== lightMap).toBe(isLocked);
});

it.each(['panDrag', 'touchMove', 'doublePress'])('reports %s as a gesture', (eventName) => {
  const onUserGesture = jest.fn();
  render(buildMap({ onUserGesture }));

  fireEvent(screen.getByLabelText('Map'), eventName);

  expect(onUserGesture).toHaveBeenCalled();
});

it('delays a camera move until the map is ready', () => {
  const mapRef = createRef();
  render(buildMap({ ref: mapRef }));
  act(() => mapRef.current.moveCamera(REGION));
  animateToRegion.mockClear();

  fireEvent(screen.getByLabelText('Map'), 'mapReady');

  expect(animateToRegion).toHaveBeenCalledTimes(1);
});

it('reports the centre when the camera stops', () => {
  const onCameraIdle = jest.fn();
  render(buildMap({ onCameraIdle }));

  fireEvent(screen.getByLabelText('Map'), 'regionChangeComplete', {
    latitude: -30.5,
    longitude: -51.5,
  });

  expect(onCameraIdle).toHaveBeenCalledWith({ lat: -30.5, lng: -51.5 });
});

it("pads a covered edge, so that the provider's logo stays visible", () => {
  render(buildMap({ coveredEdgeHeight: 30 }));

  fireEvent(screen.getByLabelText('Map'), 'mapReady');

  expect(screen.getByLabelText('Map').props.mapPadding).toMatchObject({ top: 30, bottom: 30 });
});

it('keeps the scale of a region on a padded map', () => {
  const mapRef = createRef();
  render(buildMap({ ref: mapRef, coveredEdgeHeight: 50 }));
  fireEvent(screen.getByLabelText('Map'), 'layout', { nativeEvent: { layout: { height: 200 } } });
  fireEvent(screen.getByLabelText('Map'), 'mapReady');

  act(() => mapRef.current.moveCamera({ ...REGION, latDelta: 0.02 }));

  expect(animateToRegion.mock.lastCall[0].latitudeDelta).toBe(0.01);
});
