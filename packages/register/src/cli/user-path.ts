import { resolve } from 'node:path';

/** npm runs scripts from the project's root, but a person types paths from where they are. */
export function userPath(path: string): string {
  return resolve(process.env.INIT_CWD ?? '', path);
}
