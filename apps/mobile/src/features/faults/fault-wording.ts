import type { TrackedFault } from '@hei/shared';

export function faultHeadline({ title }: TrackedFault): string {
  return title;
}
