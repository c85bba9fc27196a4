/** Back is caught by a spare copy of the page's history entry, which the router never hears of. */

import type * as Phone from './browser-back';

const takers: (() => void)[] = [];
let spare: { href: string; isBeingDropped: boolean } | undefined;

/** Keeps a spare entry for as long as anything wants Back. Dropping one takes until `popstate`. */
function settleSpare(): void {
  if (takers.length > 0 && !spare) {
    history.pushState(history.state, '');
    spare = { href: location.href, isBeingDropped: false };
    addEventListener('popstate', leftSpare, { capture: true, once: true });
  } else if (takers.length === 0 && spare && !spare.isBeingDropped) {
    spare.isBeingDropped = true;
    // If the app has moved on, going back would undo that.
    if (location.href === spare.href) history.back();
    else spare = undefined;
  }
}

function leftSpare(event: PopStateEvent): void {
  const left = spare;
  spare = undefined;
  // A jump further back is the router's business too.
  if (location.href === left?.href) event.stopImmediatePropagation();
  if (left && !left.isBeingDropped) takers.pop()?.();
  settleSpare();
}

export const takeBrowserBack: typeof Phone.takeBrowserBack = (onBack) => {
  takers.push(onBack);
  settleSpare();
  return () => {
    if (takers.includes(onBack)) takers.splice(takers.indexOf(onBack), 1);
    settleSpare();
  };
};
