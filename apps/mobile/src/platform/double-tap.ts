import { DOUBLE_TAP, type TapGuard } from './double-tap.types';

let last = { pageX: 0, pageY: 0, timestamp: -Infinity };
let systemTapAt = -Infinity;

/** A control that the system draws does not say where it was tapped, so its second tap is dropped wherever it lands. */
export function noteSystemTap(): void {
  systemTapAt = performance.now();
}

export const acceptTap: TapGuard = (event) => {
  const { pageX = 0, pageY = 0, timestamp = 0 } = event?.nativeEvent ?? {};
  // A press by a keyboard or a screen reader has no place on the screen.
  if (pageX === 0 && pageY === 0) return true;
  if (performance.now() - systemTapAt < DOUBLE_TAP.withinMs) return false;
  const distance = Math.max(Math.abs(pageX - last.pageX), Math.abs(pageY - last.pageY));
  if (timestamp - last.timestamp < DOUBLE_TAP.withinMs && distance <= DOUBLE_TAP.reach) return false;
  last = { pageX, pageY, timestamp };
  return true;
};
