import type { OnTypedLine } from './stray-keys.types';

/** A longer wait between two keys starts a new line. */
const PAUSE_MS = 500;

/** Calls back for a letter or digit that no field or dialog has the focus for. Returns the way to stop. */
export function onStrayKey(listener: () => void): () => void {
  function check({ key, ctrlKey, metaKey, altKey, target }: KeyboardEvent): void {
    const isTaken = target instanceof Element && target.closest('input, textarea, [aria-modal]');
    if (/^\w$/.test(key) && !ctrlKey && !metaKey && !altKey && !isTaken) listener();
  }
  document.addEventListener('keydown', check, true);
  return () => document.removeEventListener('keydown', check, true);
}

function swallow(event: KeyboardEvent): void {
  event.preventDefault();
  event.stopPropagation();
}

/** Gives the way to put back what a field holds now, or nothing for any other element. */
function rememberField(field: EventTarget | null): (() => void) | undefined {
  if (!(field instanceof HTMLInputElement || field instanceof HTMLTextAreaElement)) return undefined;
  const { value } = field;
  return () => {
    // React ignores a value that is set through the element's own setter.
    Reflect.set(Object.getPrototypeOf(field) as object, 'value', value, field);
    field.dispatchEvent(new Event('input', { bubbles: true }));
  };
}

export const onTypedLine: OnTypedLine = (takes) => {
  let line: { text: string; keyTimes: number[]; restoreField?(): void } | undefined;
  const forget = (): void => (line = undefined);

  function onKey(event: KeyboardEvent): void {
    const { key, target } = event;
    const now = Date.now();
    if (event.repeat || now - (line?.keyTimes.at(-1) ?? now) > PAUSE_MS) forget();
    if (key === 'Enter') {
      if (line && takes({ ...line, isInField: line.restoreField !== undefined })) {
        swallow(event);
        line.restoreField?.();
      }
      forget();
    } else if (key.length === 1 && (line || key !== ' ')) {
      line ??= { text: '', keyTimes: [], restoreField: rememberField(target) };
      // Some readers put a space between bytes, which would press the button that has the focus.
      if (key === ' ' && !rememberField(target)) swallow(event);
      line.text += key;
      line.keyTimes.push(now);
    }
  }

  const listening = new AbortController();
  const options = { capture: true, signal: listening.signal };
  window.addEventListener('keydown', onKey, options);
  window.addEventListener('pointerdown', forget, options);
  return () => listening.abort();
};
