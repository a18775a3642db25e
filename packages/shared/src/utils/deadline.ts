/** Gives up on work that has not settled in time. The work itself goes on. */
export function withDeadline<Result>(work: Promise<Result>, ms: number, lateError: () => Error): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(lateError()), ms);
    void work.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
