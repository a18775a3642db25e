import type { Register, Transaction } from '../register';

/** Carries the result out of the transaction that it rolls back. */
class Rehearsed extends Error {
  constructor(readonly result: unknown) {
    super();
  }
}

/** Does the work and then undoes it, so that a preview cannot differ from what saving does. */
export async function rehearse<Result>(
  register: Register,
  work: (tx: Transaction) => Promise<Result>,
): Promise<Result> {
  try {
    return await register.write(async (tx) => {
      throw new Rehearsed(await work(tx));
    });
  } catch (error) {
    if (error instanceof Rehearsed) return error.result as Result;
    throw error;
  }
}
