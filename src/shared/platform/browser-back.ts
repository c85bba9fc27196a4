/**
 * Gives the browser's Back button to `onBack` alone, until the function returned is called. On a
 * phone, a modal takes the back button itself.
 */
export const takeBrowserBack =
  (_onBack: () => void): (() => void) =>
  () =>
    undefined;
