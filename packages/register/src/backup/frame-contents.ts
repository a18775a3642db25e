import { ENTITIES, instantSchema, type Entity } from '@hei/shared';
import { z } from 'zod';
import { MAX_JSON_LENGTH, type Frame } from './frames';
import { refusal } from './refusals';

export const FIRST_LABEL = 'about';
export const aboutSchema = z.object({ savedAt: instantSchema, savedBy: z.string() });
export const endSchema = z.object({ missingPhotos: z.int().nonnegative() });

export function jsonFrame(label: string, json: string): Frame {
  return { label, body: new TextEncoder().encode(`${json}\n`) };
}

export function jsonOf({ body }: Frame): unknown {
  const json = new TextDecoder().decode(body);
  if (json.length > MAX_JSON_LENGTH) throw refusal('damaged');
  try {
    return JSON.parse(json);
  } catch {
    throw refusal('damaged');
  }
}

export function photoFrame(hash: string, body: Uint8Array): Frame {
  return { label: `photo:${hash}`, body };
}

export function photoHashOf({ label }: Frame): string | undefined {
  return /^photo:([0-9a-f]{64})$/.exec(label)?.[1];
}

export function entityOf({ label }: Frame): Entity | undefined {
  return ENTITIES.find((entity) => entity === label);
}
