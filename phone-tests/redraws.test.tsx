import { fireEvent, screen } from 'expo-router/testing-library';
import { launch, pass, standIn } from './support/app';

const mockDrawn = [];
jest.mock('@/shared/ui/hill-row', () => {
  const actual = jest.requireActual('@/shared/ui/hill-row');
  const HillRow = (props) => {
    mockDrawn.push(props.hill.id);
    return actual.HillRow(props);
  };
  return { ...actual, HillRow };
});

const mockChips = [];
jest.mock('@/features/explore/chip', () => {
  const actual = jest.requireActual('@/features/explore/chip');
  return { Chip: (props) => (mockChips.push(props.label), actual.Chip(props)) };
});

const mockStackPins = jest.fn();
jest.mock('@/features/explore/map/pins', () => {
  const actual = jest.requireActual('@/features/explore/map/pins');
  const stackPins = (...args) => (mockStackPins(), actual.stackPins(...args));
  return { ...actual, stackPins };
});

test('arriving batches redraw no row whose own forecast is unchanged', async () => {
  await launch('/');
  await pass(10_000);
  const settled = screen.getAllByTestId(/^hill-row-/).map((row) => row.props.testID.slice(9));
  const requestsBefore = standIn.requests.length;
  expect(mockDrawn).toEqual(expect.arrayContaining(settled));
  mockDrawn.length = 0;

  await pass(70_000);
  expect(standIn.requests.length).toBeGreaterThan(requestsBefore);
  expect(mockDrawn.filter((id) => settled.includes(id))).toEqual([]);
});

test('a tap on a chip redraws no other', async () => {
  await launch('/');
  mockChips.length = 0;
  const tap = () => fireEvent.press(screen.getByRole('checkbox', { name: 'Hide technical' }));
  tap();
  tap();
  expect(mockChips).toEqual(['Hide technical', 'Hide technical']);
});

test('passing minutes rebuild no pin, until they make one stale', async () => {
  await launch('/');
  standIn.failAlways('reset');
  fireEvent.press(screen.getByRole('radio', { name: 'Map' }));
  await pass(5000);
  const layout = { width: 390, height: 500 };
  fireEvent(screen.getByTestId('hill-map'), 'layout', { nativeEvent: { layout } });
  await pass(1000);
  mockStackPins.mockClear();

  await pass(3 * 60_000);
  expect(mockStackPins).not.toHaveBeenCalled();
  jest.setSystemTime(Date.now() + 13 * 3_600_000);
  await pass(60_000);
  expect(mockStackPins).toHaveBeenCalledTimes(1);
});
