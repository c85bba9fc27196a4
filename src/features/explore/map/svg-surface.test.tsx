import { act, fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { Path } from 'react-native-svg';
import { startMapbox } from '@/shared/platform/mapbox';
import { LIGHT } from '@/shared/ui/theme';
import { pinOf, showMap, SIZE } from './testing/show-map';

const mockMapboxLoaded = jest.fn();
jest.mock('@rnmapbox/maps', () => mockMapboxLoaded());

const NEVIS = pinOf('Ben Nevis', 'great');
const SCAFELL = pinOf('Scafell Pike', 'poor', 'caution');
const TRYFAN = pinOf('Tryfan', 'none');
const pins = [NEVIS, SCAFELL, TRYFAN];

const discs = () =>
  screen
    .UNSAFE_getAllByType(Path)
    .map(({ props }) => props)
    .filter(({ testID }) => testID === 'map-discs');

/** Where the pin of a band is drawn, from the top left of the map. */
function drawnAt(band) {
  const { d } = discs().find(({ stroke }) => stroke === LIGHT.band[band].fill);
  const [x, y] = d.match(/-?[\d.]+/g).map(Number);
  return { x: x + SIZE.width / 2, y: y + SIZE.height / 2 };
}

const gesture = (name, events) =>
  act(async () => fireGestureHandler(getByGestureTestId(`map-${name}`), events));
const drag = (x, y) =>
  gesture('pan', [
    { translationX: 0, translationY: 0 },
    { translationX: 0, translationY: 0 },
    { translationX: x, translationY: y },
    { translationX: x, translationY: y },
  ]);

test('with no token, the pins are drawn over the coast and Mapbox is never loaded', async () => {
  startMapbox();
  const map = await showMap({ pins });
  expect(screen.getByLabelText('Map of 3 hills')).toBeTruthy();
  expect(screen.UNSAFE_getByProps({ fill: LIGHT.map.land }).props.d).toMatch(/^M.{50000,}Z$/);
  expect(drawnAt('great').y).toBeLessThan(drawnAt('poor').y);
  expect(drawnAt('poor').x).toBeGreaterThan(drawnAt('none').x);
  expect(map.visible()).toEqual(['Ben Nevis', 'Scafell Pike', 'Tryfan']);
  expect(mockMapboxLoaded).not.toHaveBeenCalled();
});

test('the legend names every kind of pin', async () => {
  await showMap({ pins });
  const colours = ['Great', 'Good', 'Fair', 'Poor', 'Danger', 'Caution'];
  for (const key of [...colours, 'Stale', 'Out of date', 'Partial', 'Unknown']) {
    expect(screen.getByText(key)).toBeTruthy();
  }
});

test('a tap near a pin selects its hill, and one far from any selects none', async () => {
  const map = await showMap({ pins });
  const { x, y } = drawnAt('great');
  await gesture('tap', [{ x: x + 15, y: y + 10 }]);
  expect(map.onSelect).toHaveBeenLastCalledWith(NEVIS.hill.id);
  await gesture('tap', [{ x: x + 60, y }]);
  expect(map.onSelect).toHaveBeenLastCalledWith(null);
});

test('the selected pin is ringed, and moves up if its card would cover it', async () => {
  const map = await showMap({ pins });
  const ringed = () => discs().some(({ stroke }) => stroke === LIGHT.action);
  expect(ringed()).toBe(false);
  await gesture('tap', [drawnAt('none')]);
  map.update({ selectedId: TRYFAN.hill.id });
  expect(ringed()).toBe(true);
  expect(drawnAt('none').y).toBeLessThan(SIZE.height - 140);
});

test('the ground follows a drag, and the hills in view are reported again', async () => {
  const map = await showMap({ pins });
  const before = drawnAt('great');
  await drag(-30, 100);
  expect(drawnAt('great')).toEqual({
    x: expect.closeTo(before.x - 30, 0),
    y: expect.closeTo(before.y + 100, 0),
  });
  expect(map.visible()).toEqual(['Ben Nevis', 'Scafell Pike']);
});

test('a pinch zooms about the fingers', async () => {
  const map = await showMap({ pins });
  const { x, y } = drawnAt('poor');
  await gesture(
    'pinch',
    [1, 1, 4, 4].map((scale) => ({ scale, focalX: x, focalY: y })),
  );
  expect(drawnAt('poor')).toEqual({ x: expect.closeTo(x, 0), y: expect.closeTo(y, 0) });
  expect(map.visible()).toEqual(['Scafell Pike']);
});

test('a map flung far out to sea comes back to the coast', async () => {
  const stKilda = pinOf('Conachair');
  const map = await showMap({ pins: [...pins, stKilda] });
  await drag(5000, 0);
  expect(map.visible()).toContain('Conachair');
});

test('new scores leave the map where it is, and new hills are fitted', async () => {
  const map = await showMap({ pins });
  fireEvent.press(screen.getByLabelText('Zoom in'));
  expect(map.visible()).toEqual(['Scafell Pike']);

  map.update({ pins: [{ ...TRYFAN, style: 'great' }, SCAFELL, { ...NEVIS, style: 'fair' }] });
  expect(map.visible()).toEqual(['Scafell Pike']);

  map.update({ pins: [NEVIS, pinOf('Ben Hope')] });
  expect(map.visible()).toEqual(['Ben Nevis', 'Ben Hope']);
});

test('pins that pass a minimum score as forecasts arrive do not move the map', async () => {
  const map = await showMap({ pins: [SCAFELL], fitTo: pins.map(({ hill }) => hill) });
  fireEvent.press(screen.getByLabelText('Zoom in'));
  map.update({ pins });
  expect(map.visible()).toEqual(['Scafell Pike']);
});

test('a map of no hills, or of one, still draws', async () => {
  const map = await showMap({ pins: [] });
  expect(screen.getByLabelText('Map of 0 hills')).toBeTruthy();
  map.update({ pins: [NEVIS] });
  expect(screen.getByLabelText('Map of 1 hill')).toBeTruthy();
  expect(drawnAt('great')).toEqual({ x: SIZE.width / 2, y: SIZE.height / 2 });
});
