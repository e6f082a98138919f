/**
 * Wraps the services of one app process. After `kill()`, no call has an effect
 * and no pending call settles, as when the system ends the process.
 */
export function createKillableServices(services) {
  let isKilled = false;
  let remainingCallCount = Infinity;
  const pendingForever = new Promise(() => {});

  function wrapMethod(service, methodName) {
    return (...parameters) => {
      isKilled ||= remainingCallCount === 0;
      remainingCallCount -= 1;
      return isKilled
        ? pendingForever
        : service[methodName](...parameters).finally(
            () => isKilled && pendingForever,
          );
    };
  }

  const wrappedEntries = Object.entries(services).map(([name, service]) => [
    name,
    service && new Proxy(service, {get: wrapMethod}),
  ]);

  return {
    services: Object.fromEntries(wrappedEntries),
    isKilled: () => isKilled,
    kill: () => {
      isKilled = true;
    },
    /** Kills the process at the call that follows `callCount` more calls. */
    killAfterCalls: (callCount: number) => {
      remainingCallCount = callCount;
    },
  };
}
