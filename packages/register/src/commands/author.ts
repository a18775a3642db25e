import { parseOrRefuse, personNameSchema } from '@hei/shared';
import { AUTHOR_SETTING, readSetting, writeSetting } from '../database/settings';
import type { Register } from '../register';

/** Names the person behind every later inspection and edit on this device. */
export function setAuthor(register: Register, name: string): Promise<void> {
  return register.write(({ db }) => writeSetting(db, AUTHOR_SETTING, parseOrRefuse(personNameSchema, name)));
}

/** Empty until a name is given. */
export function getAuthor(register: Register): Promise<string> {
  return register.read(async ({ db }) => (await readSetting<string>(db, AUTHOR_SETTING)) ?? '');
}
