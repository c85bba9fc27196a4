import { expect, test } from 'vitest';
import { nearMeAnswered } from './near-me-slice';
import { VIEW_FORMAT } from './persistence/formats';
import * as view from './view-slice';

const heightAfter = (...actions) =>
  view.heightFilterOf(actions.reduce(view.viewSlice.reducer, view.viewSlice.getInitialState()));

const SAYING_WHICH_HILLS = [
  view.classificationToggled('Wainwright'),
  view.areaChosen('Arran'),
  nearMeAnswered({ status: 'found', position: { lat: 54.6, lon: -3.13 } }),
];

test.each(SAYING_WHICH_HILLS)('$type ends the starting height, but not a chosen one', (action) => {
  expect(heightAfter(action)).toBe('any');
  expect(heightAfter(view.heightChosen('over'), action)).toBe('over');
});

test('the starting height outlasts everything else', () => {
  expect(
    heightAfter(
      view.dayChosen({ day: 'weekend' }),
      view.minScoreChosen(60),
      view.hideTechnicalToggled(),
      view.areaChosen(null),
      nearMeAnswered({ status: 'refused' }),
    ),
  ).toBe('over');
});

test('clearing the filters clears the height', () => {
  expect(heightAfter(view.filtersCleared())).toBe('any');
});

test('a saved starting height still gives way', () => {
  const saved = JSON.parse(JSON.stringify(view.viewSlice.getInitialState()));
  const opened = VIEW_FORMAT.schema.parse(saved);
  expect(view.heightFilterOf(opened)).toBe('over');
  expect(view.viewSlice.reducer(opened, view.areaChosen('Arran')).height).toBe('any');
});
