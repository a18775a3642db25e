/** How far up a toast sits, so that it leaves a screen's main button and the tabs in reach. */
export const CLEAR_OF_FOOTER = 76;
