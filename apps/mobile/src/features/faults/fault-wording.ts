import { t, type Fault } from '@hei/shared';

/** A check is worded as what should be true, so alone it would read as good news. */
export function faultHeadline({ note, description }: Fault): string {
  return note ?? t('faults.failedCheck', { check: description });
}
