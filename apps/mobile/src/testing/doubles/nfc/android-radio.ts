import { Radio, type Reply, type Tag } from './radio';

interface ReaderOptions {
  isReaderModeEnabled: boolean;
  readerModeFlags: number;
}

const FLAGS = { nfcA: 0x1, nfcV: 0x8, skipNdefCheck: 0x80, noSounds: 0x100 };
const DISCOVERY_MS = 50;

function asReported(tag: Tag) {
  const id = tag.isNfcA ? tag.uid : Buffer.from(tag.uid, 'hex').reverse().toString('hex').toUpperCase();
  return { id, techTypes: [`android.nfc.tech.${tag.isNfcA ? 'NfcA' : 'NfcV'}`] };
}

/** Follows NfcManager.java and TagTechnologyRequest.java. */
export class AndroidRadio extends Radio {
  settingsOpened = 0;
  chimes = 0;
  /** The phone rests on this tag, so it is found again whenever polling starts. */
  restingOn: Tag | undefined;
  private isOn = true;
  private isStarted = false;
  private isRegistered = false;
  private polledFlags = 0;
  private request: { techs: string[]; reply?: Reply; tag?: Tag } | undefined;

  get isOpen() {
    return this.isRegistered || this.request !== undefined;
  }

  get isPolling() {
    return this.polledFlags !== 0;
  }

  get hasRequest() {
    return this.request !== undefined;
  }

  get isListening() {
    return this.polledFlags !== 0 && this.request?.reply !== undefined;
  }

  methods = {
    isSupported: (_tech: string, reply: Reply) => reply(null, this.hasHardware),
    isEnabled: (reply: Reply) => reply(null, this.hasHardware && this.isOn),
    start: (reply: Reply) => {
      this.isStarted = this.hasHardware;
      reply(this.hasHardware ? null : 'no nfc support');
    },
    goToNfcSetting: (reply: Reply) => reply(null, ++this.settingsOpened > 0),
    hasTagEventRegistration: (reply: Reply) => reply(null, this.isRegistered),
    registerTagEvent: ({ isReaderModeEnabled, readerModeFlags }: ReaderOptions, reply: Reply) => {
      if (!isReaderModeEnabled || !(readerModeFlags & FLAGS.skipNdefCheck)) this.forbiddenCalls.push('NDEF check');
      this.isRegistered = true;
      this.polledFlags = this.isOn ? readerModeFlags : 0;
      if (this.restingOn) setTimeout(() => this.restingOn && this.touch(this.restingOn), DISCOVERY_MS);
      reply();
    },
    unregisterTagEvent: (reply: Reply) => {
      this.isRegistered = false;
      this.polledFlags = 0;
      reply();
    },
    requestTechnology: (techs: string[], _options: object, reply: Reply) => {
      if (this.isRegistered && !this.request) return void (this.request = { techs, reply });
      const error = this.request ? 'You can only issue one request at a time' : 'you should requestTagEvent first';
      this.collisions.push(error);
      reply(error);
    },
    cancelTechnologyRequest: (reply: Reply) => {
      this.request?.reply?.('cancelled');
      this.request = undefined;
      reply();
    },
    getTag: (_readNdef: boolean, reply: Reply) => {
      const tag = this.request?.tag;
      if (!tag) return reply(this.request ? 'no reference available' : 'no tech request available');
      reply(null, asReported(tag));
    },
  };

  touch(tag: Tag) {
    const { request } = this;
    if (!(this.polledFlags & (tag.isNfcA ? FLAGS.nfcA : FLAGS.nfcV))) return;
    require('react-native').DeviceEventEmitter.emit('NfcManagerDiscoverTag', asReported(tag));
    if (!request?.reply) return;
    const tech = tag.isNfcA ? 'NfcA' : 'NfcV';
    this.request = { techs: request.techs, tag };
    this.reads++;
    if (!(this.polledFlags & FLAGS.noSounds)) this.chimes++;
    request.reply(null, request.techs.includes(tech) && !tag.slipsAway ? tech : null);
  }

  /** A waiting request gets no error, and polling does not come back with the radio. */
  switchRadio(state: 'on' | 'off') {
    if (this.isOn === (state === 'on')) return;
    this.isOn = state === 'on';
    this.polledFlags = 0;
    if (!this.isStarted) return;
    const { DeviceEventEmitter } = require('react-native');
    for (const step of [`turning_${state}`, state]) DeviceEventEmitter.emit('NfcManagerStateChanged', { state: step });
  }
}
