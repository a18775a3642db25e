import { Platform } from 'react-native';

const STEPS: Partial<Record<string, number>> = { ArrowLeft: -1, ArrowUp: -1, ArrowRight: 1, ArrowDown: 1 };

function groupProps(onArrival?: (radio: HTMLElement) => void): object | undefined {
  if (Platform.OS !== 'web') return undefined;
  return {
    onKeyDown(event: KeyboardEvent) {
      const step = STEPS[event.key];
      // With Alt or Meta, an arrow is the browser's Back or Forward.
      if (!step || event.altKey || event.metaKey) return;
      const radios = [...(event.currentTarget as HTMLElement).querySelectorAll<HTMLElement>('[role=radio]')];
      const next = radios.at((radios.indexOf(event.target as HTMLElement) + step) % radios.length);
      if (!next) return;
      event.preventDefault();
      next.focus();
      onArrival?.(next);
    },
  };
}

/** Props for a radio group, in which the arrow keys choose the neighbouring option. */
export const ARROWS_CHOOSE = groupProps((radio) => radio.click());

/** For a menu, which a choice would close. */
export const ARROWS_MOVE = groupProps();
