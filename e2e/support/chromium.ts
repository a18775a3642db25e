import which from 'which';

/** The installed browser, if there is one. Playwright's own download is not needed. */
export const chromiumPath = which.sync(process.env.CHROMIUM_PATH ?? 'chromium', { nothrow: true }) ?? undefined;
