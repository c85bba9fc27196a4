import { screen } from 'expo-router/testing-library';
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
