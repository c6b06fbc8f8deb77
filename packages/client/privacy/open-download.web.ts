/** The response is an attachment, so the app stays open. A new tab could be blocked, since a request precedes it. */
export function openDownload(url: string): Promise<void> {
  window.location.assign(url);
  return Promise.resolve();
}
