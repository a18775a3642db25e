/** Lets the screen draw and answer. A reader that shares the screen's thread, as on a phone, awaits it often. */
export type Pause = () => Promise<void>;
