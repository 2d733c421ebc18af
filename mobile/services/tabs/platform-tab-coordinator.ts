import type { TabCoordinator } from './tab-coordinator';

export function createTabCoordinator(): TabCoordinator {
  const queueTailsByName = new Map<string, Promise<unknown>>();
  return {
    withLock: (name, task) => {
      const result = (queueTailsByName.get(name) ?? Promise.resolve()).then(task);
      queueTailsByName.set(
        name,
        result.catch(() => undefined),
      );
      return result;
    },
    openChannel: () => ({ postMessage: () => undefined }),
  };
}
