import { askToLocate, locate, mayLocate, openLocationSettings } from '@/shared/platform/location';
import {
  nearMeAnswered,
  nearMeAsked,
  positionChecked,
  positionOf,
} from '@/shared/store/near-me-slice';
import type { Thunk } from '@/shared/store/store';

export const findMe = (): Thunk => async (dispatch, getState) => {
  const wasRefused = getState().nearMe.status === 'refused';
  dispatch(nearMeAsked());
  const asked = getState().nearMe;
  const outcome = (await askToLocate()) ? await locate() : ({ status: 'refused' } as const);
  // The user has turned it off meanwhile, and perhaps on again.
  if (getState().nearMe !== asked) return;
  dispatch(nearMeAnswered(outcome));
  // The user tapped the chip's own advice, and the phone will not ask them again.
  if (wasRefused && outcome.status === 'refused') openLocationSettings();
};

/** The app may have been away for a drive, or for a visit to Settings. This never prompts. */
export const lookAgain = (): Thunk => async (dispatch, getState) => {
  const { nearMe } = getState();
  if (positionOf(nearMe)) {
    dispatch(positionChecked((await mayLocate()) ? await locate() : { status: 'refused' }));
  } else if (nearMe.status === 'refused' && (await mayLocate()) && getState().nearMe === nearMe) {
    await dispatch(findMe());
  }
};
