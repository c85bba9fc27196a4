import { createAction } from '@reduxjs/toolkit';

/** The route's pattern, such as "hill/[id]", which has no parameters filled in. Explore's is "". */
export const routeShown = createAction<string>('activity/routeShown');

/** True on a return to the foreground. */
export const appSwitched = createAction<boolean>('activity/appSwitched');
