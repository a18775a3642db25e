import { DOUBLE_TAP, type TapGuard } from './double-tap.types';

/** A mouse hardly moves within a double click, so a click any further off is meant. */
const MOUSE_REACH = 6;

/** Covers the tapped spot for a moment, so that a second tap reaches no control, text field or menu backdrop. */
export const acceptTap: TapGuard = (event) => {
  const click: unknown = event?.nativeEvent;
  // A press by a keyboard or a screen reader counts no clicks.
  if (!(click instanceof MouseEvent) || click.detail === 0) return true;

  const reach = (click as PointerEvent).pointerType === 'mouse' ? MOUSE_REACH : DOUBLE_TAP.reach;
  const cover = document.createElement('div');
  cover.style.cssText = `position: fixed; z-index: 2147483647; cursor: pointer; touch-action: manipulation;
    -webkit-tap-highlight-color: transparent; width: ${2 * reach}px; height: ${2 * reach}px;
    left: ${click.clientX - reach}px; top: ${click.clientY - reach}px`;
  const uncover = (): void => cover.remove();
  // Leaves the keyboard's focus where the first tap put it.
  cover.onmousedown = (press) => press.preventDefault();
  cover.onwheel = uncover;
  document.body.append(cover);
  // Unlike a timer, an animation starts with the next frame, so a slow screen does not use the time up.
  cover.animate(null, DOUBLE_TAP.withinMs).onfinish = uncover;
  return true;
};
