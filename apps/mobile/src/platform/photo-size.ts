/** Enough to read a nameplate, at a few hundred kilobytes. */
const LONGEST_SIDE = 1600;

export const JPEG_QUALITY = 0.7;

export interface Size {
  width: number;
  height: number;
}

/** A small picture is never enlarged. */
export function shrunkSize({ width, height }: Size): Size {
  const scale = Math.min(1, LONGEST_SIDE / Math.max(width, height));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}
