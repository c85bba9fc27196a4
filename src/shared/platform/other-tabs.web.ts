import type * as Phone from './other-tabs';

export const onChangeInOtherTab: typeof Phone.onChangeInOtherTab = (listener) => {
  window.addEventListener('storage', listener);
  // A page in the back-forward cache hears no storage events.
  window.addEventListener('pageshow', ({ persisted }) => persisted && listener());
};
