import type { GestureResponderEvent } from 'react-native';

/** A second tap this soon after the first, and this near it, is a glove's bounce. The reach is half a control. */
export const DOUBLE_TAP = { withinMs: 400, reach: 24 } as const;

/**
 * Every control asks this before it acts. It goes by place and not by control, since the second tap may find another
 * screen, dialog or row under the finger. Quick taps in different places all count.
 */
export type TapGuard = (event: GestureResponderEvent | undefined) => boolean;
