/** A browser has no home-screen widget. */
export const widgetStorage = null;
