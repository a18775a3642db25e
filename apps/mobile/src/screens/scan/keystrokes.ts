const SLOWEST_READER_MS_PER_KEY = 50;

/** Whether text came from a keyboard-style reader: one edit for each character, faster than anyone types. */
export function cameFromReader(text: string, editTimes: readonly number[]): boolean {
  const duration = (editTimes.at(-1) ?? 0) - (editTimes[0] ?? 0);
  return text.length > 1 && editTimes.length === text.length && duration <= text.length * SLOWEST_READER_MS_PER_KEY;
}
