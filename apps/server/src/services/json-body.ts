import { MAX_BODY_DEPTH, MAX_BODY_VALUES } from '@hei/shared';
import parseSafely from 'secure-json-parse';
import { ServiceError, tooLarge } from './errors';

const [QUOTE, BACKSLASH, COMMA, OPEN_BRACE, CLOSE_BRACE, OPEN_BRACKET, CLOSE_BRACKET] = Buffer.from('"\\,{}[]');

/** Measured on the bytes, before anything is built from them. */
function requireModestShape(json: Uint8Array): void {
  let depth = 0;
  let values = 0;
  for (let index = 0; index < json.length && depth <= MAX_BODY_DEPTH && values <= MAX_BODY_VALUES; index++) {
    const code = json[index];
    if (code === QUOTE) {
      while (++index < json.length && json[index] !== QUOTE) if (json[index] === BACKSLASH) index++;
    } else if (code === OPEN_BRACE || code === OPEN_BRACKET) {
      depth++;
      values++;
    } else if (code === CLOSE_BRACE || code === CLOSE_BRACKET) depth--;
    else if (code === COMMA) values++;
  }
  if (depth > MAX_BODY_DEPTH)
    throw new ServiceError(400, 'too-deep', `The body nests deeper than ${MAX_BODY_DEPTH} levels.`);
  if (values > MAX_BODY_VALUES) throw tooLarge(`The body holds more than ${MAX_BODY_VALUES} values.`);
}

export function parseJsonBody(json: Uint8Array): unknown {
  requireModestShape(json);
  try {
    return parseSafely(new TextDecoder().decode(json));
  } catch {
    throw new ServiceError(400, 'malformed', 'The body is not valid JSON.');
  }
}
