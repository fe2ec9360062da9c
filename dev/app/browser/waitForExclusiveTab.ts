const NOTICE_DELAY_MS = 1000;

/** SQLite in a browser allows one tab. Resolves once this tab holds a lock, which it keeps until it closes. */
export async function waitForExclusiveTab(): Promise<void> {
  const notice = document.createElement('p');
  notice.textContent =
    'Quipstash is open in another tab. Close that tab, or use another browser profile as a second device.';
  notice.style.cssText =
    'position: fixed; top: 40%; width: 100%; text-align: center; font-family: sans-serif';
  const noticeTimer = setTimeout(() => document.body.append(notice), NOTICE_DELAY_MS);
  await new Promise<void>((resolve) => {
    void navigator.locks.request('quipstash-database', () => {
      resolve();
      return new Promise<never>(() => undefined);
    });
  });
  clearTimeout(noticeTimer);
  notice.remove();
}
