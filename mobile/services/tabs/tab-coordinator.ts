export interface PeerChannel {
  /** Reaches the other tabs, not this one. */
  postMessage: (message: string) => void;
}

/** Coordinates the browser tabs that share one storage. A phone runs a single instance. */
export interface TabCoordinator {
  withLock: <Result>(name: string, task: () => Promise<Result>) => Promise<Result>;
  openChannel: (name: string, onMessage: (message: string) => void, signal: AbortSignal) => PeerChannel;
}
