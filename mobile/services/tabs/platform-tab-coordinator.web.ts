import type { TabCoordinator } from './tab-coordinator';

export function createTabCoordinator(): TabCoordinator {
  return {
    withLock: async (name, task) => navigator.locks.request(`berthbook.${name}`, task),
    openChannel: (name, onMessage, signal) => {
      const channel = new BroadcastChannel(`berthbook.${name}`);
      channel.addEventListener('message', (event: MessageEvent<string>) => onMessage(event.data));
      signal.addEventListener('abort', () => channel.close());
      return {
        postMessage: (message) => {
          if (!signal.aborted) channel.postMessage(message);
        },
      };
    },
  };
}
