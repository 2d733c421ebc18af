/** A native build already holds its code on the device. */
export function registerServiceWorker(): Promise<void> {
  return Promise.resolve();
}
