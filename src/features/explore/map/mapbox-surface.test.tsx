import { act, fireEvent, screen } from '@testing-library/react-native';
import { LIGHT } from '@/shared/ui/theme';
import { pinOf, showMap } from './testing/show-map';

const mockCalls = [];
const mockSetCamera = jest.fn();

jest.mock('@/shared/platform/config', () => ({ config: { mapboxToken: 'pk.test' } }));
jest.mock('@rnmapbox/maps', () => {
  const { createElement, useImperativeHandle } = jest.requireActual('react');
  return {
    StyleURL: { Outdoors: 'outdoors', Dark: 'dark' },
    async setAccessToken(token) {
      await Promise.resolve();
      mockCalls.push(`token ${token}`);
    },
    setTelemetryEnabled: (enabled) => mockCalls.push(`telemetry ${enabled}`),
    MapView(props) {
      mockCalls.push('map');
      return createElement('MapView', { ...props, testID: 'mapbox' });
    },
    Camera({ ref, ...props }) {
      useImperativeHandle(ref, () => ({ setCamera: mockSetCamera }));
      return createElement('Camera', props);
    },
    ShapeSource: 'ShapeSource',
    CircleLayer: 'CircleLayer',
  };
});

const NEVIS = pinOf('Ben Nevis', 'great');
const pins = [NEVIS, pinOf('Scafell Pike', 'poor')];

const emit = (event, ...args) => act(() => screen.getByTestId('mapbox').props[event](...args));
const wait = (ms) => act(() => jest.advanceTimersByTime(ms));
const propsOf = (type) => screen.UNSAFE_getByType(type).props;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('the token is set, then telemetry is turned off, and only then is a map made', async () => {
  await showMap({ pins });
  expect(mockCalls.slice(0, 3)).toEqual(['token pk.test', 'telemetry false', 'map']);
});

test('opens on the pins, flat and north up, with each in its band’s colour', async () => {
  await showMap({ pins });
  expect(propsOf('MapView')).toMatchObject({
    styleURL: 'outdoors',
    projection: 'mercator',
    rotateEnabled: false,
    pitchEnabled: false,
  });
  expect(propsOf('Camera').defaultSettings.centerCoordinate).toEqual([
    expect.closeTo(-4.1, 1),
    expect.closeTo(55.6, 1),
  ]);
  expect(propsOf('ShapeSource').shape.features.at(-1)).toMatchObject({
    properties: { colour: LIGHT.band.great.fill },
    geometry: { coordinates: [[NEVIS.hill.lon, NEVIS.hill.lat]] },
  });
  expect(propsOf('CircleLayer').style).toMatchObject({
    circleColor: ['get', 'colour'],
    circleSortKey: ['get', 'level'],
  });
});

test('a press near a pin selects its hill', async () => {
  const map = await showMap({ pins });
  emit('onPress', { geometry: { type: 'Point', coordinates: [-5.05, 56.8] } });
  expect(map.onSelect).toHaveBeenLastCalledWith(NEVIS.hill.id);
});

test('when the camera rests, the hills in view are reported and the buttons zoom from there', async () => {
  const map = await showMap({ pins });
  emit('onCameraChanged', { properties: { center: [-5, 56.8], zoom: 10 } });
  wait(200);
  expect(map.visible()).toEqual(['Ben Nevis']);
  expect(mockSetCamera).not.toHaveBeenCalled();

  fireEvent.press(screen.getByLabelText('Zoom out'));
  expect(mockSetCamera).toHaveBeenLastCalledWith(
    expect.objectContaining({ centerCoordinate: [-5, expect.closeTo(56.8, 6)], zoomLevel: 9 }),
  );
});

test('pins stay on the blank base when tiles fail', async () => {
  await showMap({ pins });
  emit('onDidFinishLoadingStyle');
  emit('onMapLoadingError');
  wait(60_000);
  expect(propsOf('ShapeSource').shape.features).not.toEqual([]);
});

test.each([
  ['fails', () => emit('onMapLoadingError')],
  ['never comes', () => wait(5000)],
])(
  'first opened with no network, where the style %s, the pins are drawn without it',
  async (_, fail) => {
    await showMap({ pins });
    fail();
    expect(screen.queryByTestId('mapbox')).toBeNull();
    expect(screen.UNSAFE_getByProps({ stroke: LIGHT.band.great.fill }).props.d).toMatch(/^M/);
  },
);
