export type Reply = (error?: string | null, result?: unknown) => void;

export interface Tag {
  /** As printed on the tag: E0 first. */
  uid: string;
  /** A pass or a sticker, not ISO 15693. */
  isNfcA?: boolean;
  /** It leaves the field between discovery and connection. */
  slipsAway?: boolean;
}

/** What react-native-nfc-manager's native modules have in common. The library's own JavaScript runs on top. */
export abstract class Radio {
  hasHardware = true;
  /** Every call that would send a tag a command, or that the app has no business making. */
  forbiddenCalls: string[] = [];
  /** Calls that the native side turned down because they came at the wrong moment. */
  collisions: string[] = [];
  /** How many tags were handed to JavaScript. */
  reads = 0;

  abstract methods: Record<string, (...args: never[]) => void>;
  /** The app holds the reader. */
  abstract readonly isOpen: boolean;
  /** A tag would be reported now. */
  abstract readonly isListening: boolean;
  abstract touch(tag: Tag): void;
}

/** Calls reach the native side a moment later, in order. Any method that the radio lacks is a forbidden one. */
export function nativeModuleOf(current: () => Radio): object {
  const method =
    (name: string) =>
    (...args: never[]) => {
      const radio = current();
      const known = radio.methods[name];
      if (known) setTimeout(() => known(...args), 0);
      else radio.forbiddenCalls.push(name);
    };
  const emitter: Record<string, unknown> = { addListener() {}, removeListeners() {} };
  return new Proxy(emitter, { get: (target, name: string) => target[name] ?? method(name) });
}
