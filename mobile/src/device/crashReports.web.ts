/** Crashlytics has no browser version, and React has already logged the error to the console. */
export function reportCrash(): void {}
