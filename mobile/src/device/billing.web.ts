/** A browser has no app store. */
export const nativeStore = null;
