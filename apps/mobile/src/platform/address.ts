/** Phones have no address bar, so the navigator always starts afresh. */
export function forgetAddress(): void {}
