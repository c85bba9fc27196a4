import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { LongList } from './long-list';
import { useListView } from './use-list-view';

const NUMBERS = Array.from({ length: 1000 }, (_, index) => index);
const ROWS = { count: NUMBERS.length, height: 100 };
const onDraw = jest.fn();

function Numbers({ question = 'first', spareRows = 2 }) {
  const view = useListView(0, question);
  return (
    <LongList testID="list" rows={ROWS} view={view} spareRows={spareRows}>
      {(drawn) => {
        onDraw(drawn);
        return NUMBERS.slice(...drawn).map((number) => <Text key={number}>{number}</Text>);
      }}
    </LongList>
  );
}

const drawn = () => screen.getAllByText(/\d/).map((text) => text.props.children);
const scroll = (y, height = 250) =>
  fireEvent.scroll(screen.getByTestId('list'), {
    nativeEvent: { contentOffset: { y }, layoutMeasurement: { height } },
  });

beforeEach(() => {
  render(<Numbers />);
  scroll(5010);
});

test('the rows in view and the spares are drawn, at their place in the whole list', () => {
  expect(drawn()).toEqual([48, 49, 50, 51, 52, 53, 54, 55]);
  const { parent } = screen.getByText('48').parent;
  expect(parent).toHaveStyle({ height: 100_000, paddingTop: 4800 });
});

test('a scroll redraws nothing until it has moved on by a row', () => {
  onDraw.mockClear();
  scroll(5099);
  expect(onDraw).not.toHaveBeenCalled();
  scroll(5100);
  expect(drawn().at(-1)).toBe(56);
});

test.each([
  ['down', 9010, [88, 95], [88, 96]],
  ['up', 1010, [9, 16], [8, 16]],
])('a flick %s draws all but the farthest row at once', (_, y, first, last) => {
  onDraw.mockClear();
  scroll(y);
  expect(onDraw.mock.calls).toEqual([[first], [last]]);
});

// The footer gives the age of these rows, so none that shows may be left out.
test('the view holds every row that shows, wherever the list stops', () => {
  screen.rerender(<Numbers spareRows={0} />);
  for (let y = 0; y <= 400; y += 7) {
    scroll(y);
    const showing = NUMBERS.filter((row) => row * 100 < y + 250 && (row + 1) * 100 > y);
    expect(drawn()).toEqual(expect.arrayContaining(showing));
  }
});

test('a scroll away and back before the list has redrawn leaves it where it was', async () => {
  await act(async () => {
    scroll(9010);
    scroll(5010);
  });
  expect(drawn()[0]).toBe(48);
});

test('a list that grows taller fills its new height from where it has got to', () => {
  scroll(5040);
  fireEvent(screen.getByTestId('list'), 'layout', { nativeEvent: { layout: { height: 470 } } });
  expect(drawn().at(-1)).toBe(57);
});

test('a covered list, which measures as empty and at its top, keeps its rows', () => {
  scroll(0, 0);
  expect(drawn()[0]).toBe(48);
});

test('a new question starts again at the top', () => {
  screen.rerender(<Numbers question="second" />);
  expect(drawn()).toEqual([0, 1, 2, 3, 4]);
});
