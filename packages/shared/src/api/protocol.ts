/** Raised when an older app could no longer sync safely. */
export const PROTOCOL_VERSION = 2;
export const PROTOCOL_HEADER = 'x-protocol-version';

export const REQUEST_TIMEOUT_MS = 10_000;
/** What a request that cannot be divided may come to be given, on a link that has proved slow. */
export const LONGEST_REQUEST_MS = 10 * 60_000;
export const MAX_BODY_DEPTH = 32;
/** Values cost memory, however few bytes they take. Replacing every member of a full lot takes about half as many. */
export const MAX_BODY_VALUES = 2_000_000;
