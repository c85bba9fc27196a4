/** On a phone, a modal takes the back button itself. */
export const onBrowserBack =
  (_listener: () => void): (() => void) =>
  () =>
    undefined;
