import { readUid } from '@hei/shared';
import { Platform } from 'react-native';
import NfcManager, { NfcAdapter, NfcError, NfcEvents, NfcTech, type TagEvent } from 'react-native-nfc-manager';
import type { Nfc, NfcOutcome, NfcProblem, NfcRequest } from './nfc.types';

const isIos = Platform.OS === 'ios';

const READER_MODE = {
  isReaderModeEnabled: true,
  readerModeFlags:
    NfcAdapter.FLAG_READER_NFC_V |
    // Polled only so that a pass or a sticker can be named as the wrong kind of tag.
    NfcAdapter.FLAG_READER_NFC_A |
    NfcAdapter.FLAG_READER_SKIP_NDEF_CHECK |
    // Android would chime for every tag that it finds, also one that the app ignores or refuses.
    NfcAdapter.FLAG_READER_NO_PLATFORM_SOUNDS,
};

// iOS stops polling at the first tag of any kind. After one that was not asked for, its sheet would sit deaf.
const TECHS = isIos ? [NfcTech.Iso15693IOS, NfcTech.MifareIOS] : [NfcTech.NfcV];

// These errors have empty messages, so only their class tells them apart.
const PROBLEMS: [new () => Error, NfcProblem][] = [
  [NfcError.UserCancel, 'cancelled'],
  [NfcError.Timeout, 'timed-out'],
  [NfcError.SystemBusy, 'busy'],
  [NfcError.RadioDisabled, 'switched-off'],
  [NfcError.UnsupportedFeature, 'no-hardware'],
  [NfcError.TagConnectionLost, 'tag-lost'],
  [NfcError.TagNotConnected, 'tag-lost'],
];

const CANCELLED: NfcOutcome = { problem: 'cancelled' };
const MAX_CANCELS = 10;

const radioListeners = new Set<() => void>();
const unfinishedReads = new Set<AbortController>();
let readerIsFree: Promise<void> = Promise.resolve();
let isRequesting = false;
let onUnaskedTag: ((outcome: NfcOutcome) => void) | undefined;

NfcManager.setEventListener(NfcEvents.StateChanged, ({ state }) => {
  // Polling does not come back with the radio.
  if (state === 'on' && onUnaskedTag) applyHold();
  if (state === 'on' || state === 'off') for (const listener of radioListeners) listener();
});

// Android sends this for every tag, also one that a request goes on to take.
NfcManager.setEventListener(NfcEvents.DiscoverTag, (tag: TagEvent) => {
  if (!isRequesting) onUnaskedTag?.(isNfcV(tag) ? outcomeOfTag(tag) : { problem: 'wrong-tag' });
});

/** A request leaves alone a reader mode that it did not turn on itself. */
function applyHold(): void {
  readerIsFree = readerIsFree
    .then(async () => {
      if (!onUnaskedTag) await NfcManager.unregisterTagEvent();
      else if (!(await findObstacle())) await NfcManager.registerTagEvent(READER_MODE);
    })
    // The Scan screen meets the same failure, and explains it.
    .catch(() => undefined);
}

function setHold(listener: typeof onUnaskedTag): void {
  if (listener === onUnaskedTag) return;
  onUnaskedTag = listener;
  applyHold();
}

function isNfcV(tag: TagEvent | null): boolean {
  return tag?.techTypes?.includes('android.nfc.tech.NfcV') ?? false;
}

function outcomeOfTag(tag: TagEvent | null): NfcOutcome {
  if (tag?.id === undefined) return { problem: 'tag-lost' };
  const [uid] = readUid(isIos ? 'ios' : 'android', tag.id);
  return uid ? { uid } : { problem: 'unreadable' };
}

function outcomeOfError(error: unknown): NfcOutcome {
  return { problem: PROBLEMS.find(([type]) => error instanceof type)?.[1] ?? 'failed' };
}

async function findObstacle(): Promise<NfcOutcome | undefined> {
  // With a technology named, iOS answers false.
  if (!(await NfcManager.isSupported())) return { problem: 'no-hardware' };
  // Android reports the radio only after a start, and forgets it when the activity is recreated.
  await NfcManager.start();
  return (await NfcManager.isEnabled()) ? undefined : { problem: 'switched-off' };
}

/** The UID is known from discovery, so the tag is sent no command. */
async function waitForTag(alertMessage: string): Promise<NfcOutcome> {
  const connected = await NfcManager.requestTechnology(TECHS, { ...READER_MODE, alertMessage });
  if (connected === NfcTech.MifareIOS) return { problem: 'wrong-tag' };
  const tag = await NfcManager.getTag({ readNdef: false });
  return connected ? outcomeOfTag(tag) : { problem: isNfcV(tag) ? 'tag-lost' : 'wrong-tag' };
}

/** Reports as soon as the outcome is known, and resolves once the request has ended. */
async function runSession(
  { prompt, signal, onListening }: NfcRequest,
  report: (outcome: NfcOutcome) => void,
): Promise<void> {
  const obstacle = await findObstacle().catch(outcomeOfError);
  if (signal.aborted) return report(CANCELLED);
  if (obstacle) return report(obstacle);

  let isWaiting = true;
  const outcome = waitForTag(prompt)
    .catch(outcomeOfError)
    .finally(() => (isWaiting = false));
  const aborted = new Promise<NfcOutcome>((resolve) => signal.addEventListener('abort', () => resolve(CANCELLED)));
  onListening();
  isRequesting = true;
  report(await Promise.race([outcome, aborted]));
  isRequesting = false;

  // A cancel misses a request that has not yet reached the native side, which takes three calls on Android.
  for (let tries = 0; isWaiting && tries < MAX_CANCELS; tries++) await NfcManager.cancelTechnologyRequest();
  await NfcManager.cancelTechnologyRequest();
}

export const nfc: Nfc | undefined = {
  hasSheet: isIos,
  read: (request) =>
    new Promise((resolve) => {
      const read = new AbortController();
      unfinishedReads.add(read);
      request.signal.addEventListener('abort', () => read.abort());
      readerIsFree = readerIsFree
        .then(() => runSession({ ...request, signal: read.signal }, resolve))
        .finally(() => unfinishedReads.delete(read));
    }),
  hold: isIos
    ? undefined
    : (onTag) => {
        setHold(onTag);
        return () => setHold(undefined);
      },
  release() {
    setHold(undefined);
    for (const read of unfinishedReads) read.abort();
    return readerIsFree;
  },
  onRadioChange(listener) {
    radioListeners.add(listener);
    return () => radioListeners.delete(listener);
  },
  openSettings: isIos ? undefined : () => NfcManager.goToNfcSetting(),
};
