import type { Sheet } from '@hei/register';
import type { Problem } from '@hei/shared';

/** The worker's one answer. An error loses its class on the way, so a refusal goes as its problems. */
export type SheetsReply = { sheets: Sheet[] } | { problems: Problem[] } | { error: unknown };
