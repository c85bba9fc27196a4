import 'react-native-gesture-handler/jestSetup';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { HILLS } from '@/core/hills/catalogue';
import { HillMap } from '../hill-map';

export const SIZE = { width: 390, height: 540 };

export const pinOf = (name, style = 'good', flag = null) => ({
  hill: HILLS.find((hill) => hill.name === name),
  style,
  flag,
  isStale: false,
  isPartial: false,
});

/** Renders the map at a phone's size. `visible()` names the hills that it last said were in view. */
export async function showMap(initial) {
  const props = {
    selectedId: null,
    cardHeight: 122,
    onSelect: jest.fn(),
    onVisibleHills: jest.fn(),
    ...initial,
  };
  const tree = (changes = {}) => (
    <GestureHandlerRootView>
      <HillMap {...props} {...changes} />
    </GestureHandlerRootView>
  );
  render(tree());
  await act(async () => {
    fireEvent(screen.getByTestId('hill-map'), 'layout', { nativeEvent: { layout: SIZE } });
  });
  return {
    onSelect: props.onSelect,
    update: (changes) => screen.rerender(tree(changes)),
    visible: () => props.onVisibleHills.mock.lastCall[0].map(({ name }) => name),
  };
}
