/** How far up a toast sits, so that it leaves a screen's main button and the tabs in reach. */
export const CLEAR_OF_FOOTER = 76;

export interface ToastAction {
  label: string;
  onPress(): void;
}

/** Long enough to notice a mistake and reach the button in gloves. */
export const WITH_ACTION_MS = 8000;
