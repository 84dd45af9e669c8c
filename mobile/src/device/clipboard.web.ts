/** Rejects where the browser refuses, as on a page that is not served over HTTPS. */
export const copyText = async (text: string): Promise<void> => navigator.clipboard.writeText(text);
