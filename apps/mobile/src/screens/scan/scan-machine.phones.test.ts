import { afterEach, beforeEach, expect, jest, test } from '@jest/globals';
import fc from 'fast-check';
import { Platform } from 'react-native';
import NfcManager from 'react-native-nfc-manager';
import { nfc } from '../../platform/nfc';
import { phone } from '../../testing/doubles/nfc';
import { AndroidRadio } from '../../testing/doubles/nfc/android-radio';
import { IosRadio } from '../../testing/doubles/nfc/ios-radio';
import { ScanMachine } from './scan-machine';

const UID = 'E00403501B3249E0';
const OTHER_UID = 'E00401007E113CAD';
const isIos = Platform.OS === 'ios';
const android = () => phone.radio as AndroidRadio;
const ios = () => phone.radio as IosRadio;
const settle = () => jest.advanceTimersByTimeAsync(5000);

let close: () => Promise<void>;

async function open(isContinuous = false, handlingMs = 0) {
  const handled: string[] = [];
  let handling = 0;
  const seen = { mostAtOnce: 0 };
  const machine = new ScanMachine(nfc, {
    prompt: () => 'Hold still',
    isContinuous,
    async onRead({ readings }) {
      handled.push(...readings);
      seen.mostAtOnce = Math.max(seen.mostAtOnce, ++handling);
      await new Promise((resolve) => setTimeout(resolve, handlingMs));
      handling--;
    },
  });
  const stop = nfc!.onRadioChange(() => machine.reconsider());
  close = async () => {
    stop();
    machine.setFocused(false);
    await settle();
  };
  machine.setFocused(true);
  await settle();
  return { machine, handled, seen };
}

beforeEach(() => void jest.useFakeTimers());
afterEach(async () => {
  await close();
  jest.useRealTimers();
});

test('a tag is read in its stored form, the reader is let go, and the tag is sent nothing', async () => {
  const { machine, handled } = await open();
  expect(machine.getPhase()).toBe('listening');
  phone.radio.touch({ uid: UID });
  await settle();
  expect(handled).toEqual([UID]);
  expect(phone.radio).toMatchObject({ isOpen: false, forbiddenCalls: [] });

  // The guard behind every test does notice a command.
  void NfcManager.ndefHandler.writeNdefMessage([1]);
  void (isIos ? NfcManager.iso15693HandlerIOS.stayQuiet() : NfcManager.nfcVHandler.transceive([0x20]));
  expect(phone.radio.forbiddenCalls.splice(0)).toEqual([
    'writeNdefMessage',
    isIos ? 'iso15693_stayQuiet' : 'transceive',
  ]);
});

const OUTCOMES: Record<string, () => void> = isIos
  ? {
      cancelled: () => ios().endSession('userCancel'),
      'timed-out': () => ios().endSession('timeout'),
      busy: () => ios().endSession('systemBusy'),
      'tag-lost': () => ios().endSession('tagLost'),
      'switched-off': () => ios().endSession('radioDisabled'),
      failed: () => ios().endSession('unexpected'),
      'wrong-tag': () => ios().touch({ uid: '0451AAC3790000', isNfcA: true }),
      unreadable: () => ios().touch({ uid: '0000000001000000' }),
    }
  : {
      'wrong-tag': () => android().touch({ uid: '0451AAC3790000', isNfcA: true }),
      'tag-lost': () => android().touch({ uid: UID, slipsAway: true }),
      unreadable: () => android().touch({ uid: '0000000001000000' }),
    };

test.each(Object.keys(OUTCOMES))('%s is told apart, and a rescan at once works', async (problem) => {
  const { machine, handled } = await open();
  OUTCOMES[problem]!();
  await jest.advanceTimersByTimeAsync(10);
  expect(machine.getPhase()).toBe(problem);
  machine.scan();
  await settle();
  phone.radio.touch({ uid: UID });
  await settle();
  expect(handled).toEqual([UID]);
});

test('a phone without NFC says so, and still takes a typed UID', async () => {
  phone.radio.hasHardware = false;
  const { machine, handled } = await open();
  machine.accept({ readings: [UID], isScan: false });
  await settle();
  expect([machine.getPhase(), handled]).toEqual(['no-hardware', [UID]]);
});

test('a round hands over a tag once while the phone rests on it, and goes on to the next', async () => {
  const { machine, handled } = await open(true);
  if (!isIos) android().restingOn = { uid: UID };
  phone.radio.touch({ uid: UID });
  await settle();
  if (isIos) {
    expect(phone.radio.isOpen).toBe(false);
    machine.scan();
  } else {
    expect(phone.radio.reads).toBeGreaterThan(2);
    expect(android().chimes).toBe(0);
    android().restingOn = undefined;
  }
  await settle();
  phone.radio.touch({ uid: OTHER_UID });
  await settle();
  expect(handled).toEqual([UID, OTHER_UID]);
});

const EVENTS = [
  'touch',
  'wrong',
  'type',
  'scan',
  'cancel',
  'blur',
  'focus',
  'background',
  'foreground',
  'off',
  'on',
] as const;
/** Within one tick, between two hops of the bridge, inside Android's second to unregister, and after it. */
const PAUSES = [undefined, 0, 1, 2, 3, 4, 5, 400, 1500];

test('random events never leave a session open, hang, or handle one tag twice', async () => {
  const steps = fc.array(fc.tuple(fc.constantFrom(...EVENTS, 'touch', 'focus', 'scan'), fc.constantFrom(...PAUSES)), {
    maxLength: 30,
    size: 'max',
  });
  let tagsRead = 0;
  const property = fc.asyncProperty(
    steps,
    fc.boolean(),
    fc.constantFrom(0, 700),
    async (events, isContinuous, handlingMs) => {
      const radio = (phone.radio = isIos ? new IosRadio() : new AndroidRadio());
      const { machine, handled, seen } = await open(isContinuous, handlingMs);
      let [isFocused, isForeground, serial] = [true, true, 0];
      const newUid = () => `E004${String(++serial).padStart(12, '0')}`;
      const actions = {
        touch: () => radio.touch({ uid: newUid() }),
        wrong: () => radio.touch({ uid: '0451AAC3790000', isNfcA: true }),
        type: () => machine.accept({ readings: [newUid()], isScan: false }),
        scan: () => machine.scan(),
        cancel: () => machine.cancel(),
        blur: () => machine.setFocused((isFocused = false)),
        focus: () => machine.setFocused((isFocused = true)),
        background: () => machine.setForeground((isForeground = false)),
        foreground: () => machine.setForeground((isForeground = true)),
        off: () => (isIos ? ios().endSession('systemBusy') : android().switchRadio('off')),
        on: () => (isIos ? ios().endSession('timeout') : android().switchRadio('on')),
      };
      try {
        for (const [event, pause] of events) {
          actions[event]();
          if (pause !== undefined) await jest.advanceTimersByTimeAsync(pause);
        }
        await settle();
        const isListening = machine.getPhase() === 'listening';
        expect(['starting', isFocused && isForeground ? 'paused' : 'listening']).not.toContain(machine.getPhase());
        expect([radio.isOpen, radio.isListening]).toEqual([isListening, isListening]);
        tagsRead += radio.reads;

        if (!isIos) actions.on();
        for (const event of ['foreground', 'focus', 'touch'] as const) {
          actions[event]();
          await settle();
        }
        expect(handled.at(-1)).toBe(`E004${String(serial).padStart(12, '0')}`);
        expect(new Set(handled).size).toBe(handled.length);
      } finally {
        await close();
      }
      expect(seen.mostAtOnce).toBe(1);
      expect(radio).toMatchObject({ isOpen: false, collisions: [], forbiddenCalls: [] });
    },
  );
  await fc.assert(property, { seed: 15693, numRuns: 150 });
  expect(tagsRead).toBeGreaterThan(30);
});
