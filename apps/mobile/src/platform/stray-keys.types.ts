/** The keys that came without a pause before an Enter. */
export interface TypedLine {
  text: string;
  keyTimes: number[];
  isInField: boolean;
}

/** If the listener takes the line, it is removed from the field, and its Enter presses nothing. Returns the way to stop. */
export type OnTypedLine = (takes: (line: TypedLine) => boolean) => () => void;
