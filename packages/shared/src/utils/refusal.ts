import type { z } from 'zod';

export interface Problem {
  /** Stable and kebab-case, such as `mixed-zones`. */
  code: string;
  /** Ready to show. */
  message: string;
  /** The input field at fault, if there is one. */
  field?: string;
  /** The record in the way, such as the equipment that already holds a UID. */
  relatedId?: string;
}

/** An action was refused for reasons that a person can act on. Nothing was changed. */
export class Refusal extends Error {
  override readonly name = 'Refusal';
  readonly problems: Problem[];

  constructor(problems: Problem[]) {
    super(problems.map((problem) => problem.message).join(' '));
    this.problems = problems;
  }
}

export function refuse(code: string, message: string, field?: string): never {
  throw new Refusal([{ code, message, field }]);
}

export function refuseIfAny(problems: Problem[]): void {
  if (problems.length > 0) throw new Refusal(problems);
}

export function problemsOf(error: z.ZodError): Problem[] {
  return error.issues.map(({ message, path }) => ({ code: 'invalid', message, field: path.join('.') || undefined }));
}

export function parseOrRefuse<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (!result.success) throw new Refusal(problemsOf(result.error));
  return result.data;
}
