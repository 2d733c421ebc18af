const SCRIPT_URL = '/service-worker.js';
const RETRY_INTERVAL_MS = 30_000;

/** The `load` event can precede the route's chunks. Every screen has a heading, and the splash has none. */
function waitForFirstScreen(): Promise<void> {
  return new Promise((resolve) => {
    const observer = new MutationObserver(() => {
      if (!document.querySelector('h1')) return;
      observer.disconnect();
      resolve();
    });
    observer.observe(document.body, { childList: true, subtree: true });
  });
}

function requestRegistration(): void {
  navigator.serviceWorker.register(SCRIPT_URL).catch(console.warn);
}

/** Call it before the first render. Precaching starts after the first screen, so the two share no bandwidth. */
export async function registerServiceWorker(): Promise<void> {
  // Some browsers omit the API in private windows and embedded views.
  if (!('serviceWorker' in navigator)) return;
  await waitForFirstScreen();
  await document.fonts.ready;

  // One failed download fails the installation. The next attempt keeps the files already cached.
  const retryTimer = setInterval(requestRegistration, RETRY_INTERVAL_MS);
  window.addEventListener('online', requestRegistration);
  requestRegistration();
  await navigator.serviceWorker.ready;
  clearInterval(retryTimer);
  window.removeEventListener('online', requestRegistration);
}
