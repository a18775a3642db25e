import { Radio, type Reply, type Tag } from './radio';

/** Core NFC's error codes. */
const ENDINGS = { radioDisabled: 6, tagLost: 100, userCancel: 200, timeout: 201, unexpected: 202, systemBusy: 203 };
const CLOSING_MS = 300;

const techOf = (tag: Tag) => (tag.isNfcA ? 'mifare' : 'iso15693');

interface Session {
  techs: string[];
  prompt: string;
  reply?: Reply;
  onClosed?: Reply;
  tag?: Tag;
  hasStoppedPolling?: boolean;
}

/** Follows RNNfcManager.swift and its session delegate. */
export class IosRadio extends Radio {
  session: Session | undefined;

  get isOpen() {
    return this.session !== undefined;
  }

  get isListening() {
    return this.session?.reply !== undefined && !this.session.onClosed && !this.session.hasStoppedPolling;
  }

  methods = {
    isSupported: (tech: string, reply: Reply) => reply(null, this.hasHardware && ['', 'iso15693'].includes(tech)),
    start: (reply: Reply) => reply(this.hasHardware ? null : 'Not support in this device'),
    requestTechnology: (techs: string[], { alertMessage }: { alertMessage: string }, reply: Reply) => {
      if (this.session) return this.collide(reply);
      this.session = { techs, prompt: alertMessage, reply };
    },
    cancelTechnologyRequest: (reply: Reply) => {
      const { session } = this;
      if (!session) return reply('Not even registered');
      if (session.onClosed) return this.collide(reply);
      session.onClosed = reply;
      setTimeout(() => this.session === session && this.endSession('userCancel'), CLOSING_MS);
    },
    getTag: (readNdef: boolean, reply: Reply) => {
      if (readNdef) this.forbiddenCalls.push('NDEF read');
      if (!this.session) return reply('No session available');
      reply(null, this.session.tag ? { tech: techOf(this.session.tag), id: this.session.tag.uid } : {});
    },
  };

  /** A tag that slips away restarts the polling. One of a kind not asked for is ignored, and restarts nothing. */
  touch(tag: Tag) {
    const { session } = this;
    const tech = techOf(tag);
    if (!session?.reply || !this.isListening || tag.slipsAway) return;
    session.hasStoppedPolling = true;
    if (!session.techs.includes(tech)) return;
    const { reply } = session;
    Object.assign(session, { tag, reply: undefined });
    this.reads++;
    reply(null, tech);
  }

  /** The system closes its sheet. */
  endSession(ending: keyof typeof ENDINGS) {
    const { session } = this;
    this.session = undefined;
    session?.reply?.(`NFCError:${ENDINGS[ending]}`);
    session?.onClosed?.();
  }

  private collide(reply: Reply) {
    this.collisions.push('Duplicated registration');
    reply('Duplicated registration');
  }
}
