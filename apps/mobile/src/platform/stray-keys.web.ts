/** Calls back for a letter or digit that no field or dialog has the focus for. Returns the way to stop. */
export function onStrayKey(listener: () => void): () => void {
  function check({ key, ctrlKey, metaKey, altKey, target }: KeyboardEvent): void {
    const isTaken = target instanceof Element && target.closest('input, textarea, [aria-modal]');
    if (/^\w$/.test(key) && !ctrlKey && !metaKey && !altKey && !isTaken) listener();
  }
  document.addEventListener('keydown', check, true);
  return () => document.removeEventListener('keydown', check, true);
}
