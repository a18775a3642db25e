/** One place where a mode leaves data. */
export interface Erasable {
  erase(): Promise<void>;
  exists(): Promise<boolean>;
}
