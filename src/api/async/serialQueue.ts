type EnqueueTask = <T>(task: () => Promise<T>) => Promise<T>;

/** Returns a function that starts each task after the previous one settled. */
export function createSerialQueue(): EnqueueTask {
  let queueTail: Promise<unknown> = Promise.resolve();
  return task => {
    const result = queueTail.then(task);
    queueTail = Promise.allSettled([result]);
    return result;
  };
}
