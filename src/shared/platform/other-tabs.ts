/** Calls `listener` when another browser tab may have changed storage. A phone runs one copy. */
export const onChangeInOtherTab: (listener: () => void) => void = () => {};
