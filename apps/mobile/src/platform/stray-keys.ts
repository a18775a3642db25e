import type { OnTypedLine } from './stray-keys.types';

/** A phone has a reader of its own, and gives keys only to a field that has the focus. */
export const onStrayKey: (listener: () => void) => () => void = () => () => undefined;
export const onTypedLine: OnTypedLine = () => () => undefined;
