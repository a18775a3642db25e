import { searchKey } from '../utils/text-keys';

/** Two spellings of a person's name are the same when their keys are. A company's directory often gives "Surname, Name". */
export function personKey(name: string): string {
  return searchKey(name.split(',').reverse().join(''));
}
