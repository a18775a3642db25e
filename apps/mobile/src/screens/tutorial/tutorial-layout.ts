import type { LayoutRectangle, ViewStyle } from 'react-native';
import { MAX_WIDTH, SPACE } from '../../theme';

/** With less room than this beside the spotlight, the card lies over it. */
const CARD_ROOM = 230;

interface Size {
  width: number;
  height: number;
}

/** A little larger than the target, and inside the window. None if the target is out of view. */
export function spotlightOn(target: LayoutRectangle | undefined, window: Size): LayoutRectangle | undefined {
  if (!target?.width) return undefined;
  const x = Math.max(0, target.x - SPACE.sm);
  const y = Math.max(0, target.y - SPACE.sm);
  const width = Math.min(window.width, target.x + target.width + SPACE.sm) - x;
  const height = Math.min(window.height, target.y + target.height + SPACE.sm) - y;
  return width > 0 && height > 0 ? { x, y, width, height } : undefined;
}

/** The strip of the window that holds the card, on the roomier side of the spotlight. */
export function cardArea(
  spot: LayoutRectangle | undefined,
  window: Size,
  insets: { top: number; bottom: number },
  fontScale: number,
): ViewStyle {
  const width = Math.min(window.width, MAX_WIDTH.card + 2 * SPACE.lg);
  const middle = spot ? spot.x + spot.width / 2 : window.width / 2;
  const left = Math.max(0, Math.min(middle - width / 2, window.width - width));
  const whole = { left, width, top: insets.top, bottom: insets.bottom };
  if (!spot) return { ...whole, justifyContent: 'center' };

  const above = spot.y - insets.top;
  const below = window.height - insets.bottom - spot.y - spot.height;
  if (Math.max(above, below) < CARD_ROOM * fontScale) return { ...whole, justifyContent: 'flex-end' };
  return below >= above
    ? { ...whole, top: spot.y + spot.height }
    : { ...whole, bottom: window.height - spot.y, justifyContent: 'flex-end' };
}
