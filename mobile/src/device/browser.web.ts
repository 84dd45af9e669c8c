/** Booking sites refuse to be framed, so a browser opens a tab and never shows this. */
export const WebView = (): null => null;

export function openSite(url: string): void {
  window.open(url, '_blank', 'noopener,noreferrer');
}
