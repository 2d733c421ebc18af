/** Runs `assertAllowed` before each method of `api`. An error that it throws rejects the call. */
export function guardCalls<Api extends object>(api: Api, assertAllowed: () => void): Api {
  const guardedEntries = Object.entries(api).map(([name, method]) => [
    name,
    async (...parameters: unknown[]): Promise<unknown> => {
      assertAllowed();
      return method(...parameters);
    },
  ]);
  return Object.fromEntries(guardedEntries) as Api;
}
