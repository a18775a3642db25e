/** Marks work that is started before its result is needed. If the job ends first, its failure is ignored. */
export function startedEarly<Result>(work: Promise<Result>): Promise<Result> {
  work.catch(() => undefined);
  return work;
}

/** Starts on each value while the one before it is being used. */
export async function* readAhead<Value>(source: AsyncGenerator<Value>): AsyncGenerator<Value> {
  try {
    let next = source.next();
    for (let step = await next; !step.done; step = await next) {
      next = startedEarly(source.next());
      yield step.value;
    }
  } finally {
    await source.return(undefined);
  }
}
