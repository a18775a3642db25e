import type { Entity, RecordOf } from '@hei/shared';
import type { Device } from './device';
import type { World } from './world.types';

/** A person at one device, who sees only what it holds. */
export interface Person extends Pick<World, 'dice' | 'ledger'>, Pick<Device, 'register' | 'photos'> {
  /** The records that are not deleted. */
  all<E extends Entity>(entity: E): RecordOf<E>[];
  /** One of those at random. If there is none, the action is not done. */
  any<E extends Entity>(entity: E, matches?: (record: RecordOf<E>) => boolean): RecordOf<E>;
}

/** How a history ended, once every device has synced and they all agree. */
export interface Ending {
  world: World;
  /** It joined last and pulled everything, so it stands for the server. */
  device: Device;
  /** Tombstones included. */
  all<E extends Entity>(entity: E): RecordOf<E>[];
}

/** One part of the product: what people do with it, and what must hold afterwards. */
export interface Topic {
  /** By name. An action that the register refuses is simply not done. */
  actions?: Record<string, [weight: number, act: (person: Person) => Promise<unknown>]>;
  /** Should work from the records, and not through the rules that it checks, so that it can disagree with them. */
  check?(ending: Ending): Promise<void> | void;
}
