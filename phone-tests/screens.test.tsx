import { fireEvent, screen } from 'expo-router/testing-library';
import { launch, pass, press } from './support/app';

test('a first launch leads from the safety notice to ranked hills, and on to one of them', async () => {
  await launch('/', { acknowledge: false });
  expect(screen.getByText('Mountain weather changes fast')).toBeOnTheScreen();
  await press('Got it');
  await pass(1000);

  const [first] = screen.getAllByTestId(/^hill-row-/);
  expect(first).toHaveTextContent(/^30Poor.*Gale/);
  fireEvent.press(first);
  await pass(500);
  expect(screen.getByTestId('detail-score')).toHaveTextContent('30');
  expect(screen.getByTestId('factor-gust')).toHaveTextContent(/Gusts to 53 mph/);
  expect(screen.getByTestId('hourly-chart')).toBeOnTheScreen();
});

test('the map shows the filtered hills with no Mapbox token', async () => {
  await launch('/');
  fireEvent.press(screen.getByRole('checkbox', { name: 'Munro' }));
  fireEvent.press(screen.getByRole('radio', { name: 'Map' }));
  await pass(500);
  expect(screen.getByLabelText('Map of 282 hills')).toBeOnTheScreen();
});

test('a hill found by name can be starred, and removed without a gesture', async () => {
  await launch('/search');
  fireEvent.changeText(screen.getByLabelText('Hill name'), 'tryfan');
  await press(/^Tryfan/);
  expect(screen.getByTestId('terrain-warning')).toHaveTextContent(/Technical terrain/);
  await press('Add to favourites');
  screen.unmount();

  await launch('/favourites');
  expect(screen.getByTestId('hill-row-1977')).toHaveTextContent(/Gale/);
  await press('Move or remove Tryfan');
  await press('Remove');
  expect(screen.getByText('Star a hill to keep it here.')).toBeOnTheScreen();
});

test('Settings shows the status, and leads to the credits', async () => {
  await launch('/settings');
  expect(screen.getByTestId('status')).toHaveTextContent('Free forever');
  await press(/^Data sources/);
  expect(screen.getByText(/Database of British and Irish Hills v18\.4/)).toBeOnTheScreen();
});
