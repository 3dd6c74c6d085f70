type RunSerially = <Result>(work: () => PromiseLike<Result>) => Promise<Result>;

/** The returned function starts each `work` once all earlier ones have resolved or rejected. */
export function createSerialQueue(): RunSerially {
  let lastWork: Promise<unknown> = Promise.resolve();
  return (work) => {
    const result = lastWork.then(work);
    lastWork = result.catch(() => undefined);
    return result;
  };
}
