import { configureStore } from '@reduxjs/toolkit';
import { expect, test, vi } from 'vitest';
import { pausable } from './pausable-store';

const ADD = { type: 'add' };
const counter = () =>
  configureStore({ reducer: (count = 0, { type }) => count + Number(type === ADD.type) });

test('a paused store passes actions on, and tells of their effect only once resumed', () => {
  const store = counter();
  const view = pausable(store, true);
  const heard = [];
  view.subscribe(() => heard.push(view.getState()));

  view.dispatch(ADD);
  expect([store.getState(), view.getState(), heard]).toEqual([1, 0, []]);
  view.setPaused(false);
  store.dispatch(ADD);
  expect(heard).toEqual([1, 2]);
});

test('a listener that has left hears of neither actions nor a resumption', () => {
  const view = pausable(counter(), false);
  const listener = vi.fn();
  view.subscribe(listener)();
  view.dispatch(ADD);
  view.setPaused(false);
  expect(listener).not.toHaveBeenCalled();
});
