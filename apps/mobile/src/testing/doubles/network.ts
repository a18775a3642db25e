import { request as httpRequest, type ClientRequest } from 'node:http';
import { buffer } from 'node:stream/consumers';

const { SharedObject } = globalThis.expo;

interface Answer {
  status: number;
  headers: [string, string][];
  body: Buffer;
}

interface Init {
  method: string;
  headers: [string, string][];
  redirect: 'follow' | 'manual';
}

class NativeResponse extends SharedObject {
  answer!: Answer;
  get status() {
    return this.answer.status;
  }
  get statusText() {
    return '';
  }
  get _rawHeaders() {
    return this.answer.headers;
  }
  async arrayBuffer() {
    return new Uint8Array(this.answer.body).buffer;
  }
  async text() {
    return this.answer.body.toString();
  }
}

class NativeRequest extends SharedObject {
  private sent?: ClientRequest;
  private readonly response: NativeResponse;

  constructor(response: NativeResponse) {
    super();
    this.response = response;
  }

  async start(url: string, init: Init, body: Uint8Array | null): Promise<void> {
    if (!url.startsWith('http://127.0.0.1:')) throw new Error('Network request failed');
    const answer = await new Promise<Answer>((resolve, reject) => {
      this.sent = httpRequest(
        url,
        { method: init.method, headers: Object.fromEntries(init.headers), agent: false },
        (reply) => {
          const headers = Object.entries(reply.headers) as Answer['headers'];
          buffer(reply).then((bytes) => resolve({ status: reply.statusCode!, headers, body: bytes }), reject);
        },
      );
      this.sent.on('error', reject).end(body ? Buffer.from(body) : undefined);
    });
    const { location } = Object.fromEntries(answer.headers);
    if (location && init.redirect === 'follow') return this.start(new URL(location, url).href, init, body);
    this.response.answer = answer;
  }

  cancel() {
    this.sent?.destroy(new Error('Cancelled'));
  }
}

/** The native half of Expo's fetch. It reaches loopback only. */
export const ExpoFetchModule = { NativeRequest, NativeResponse };

// On a phone, that fetch is handed React Native's Request. The polyfill looks at fetch as it loads, so it comes last.
const { Headers, Request, Response } = require('whatwg-fetch');
Object.assign(globalThis, { Headers, Request, Response });
