import type { Cycle, Envelope, Inspection, Installation, TypedRecord } from '../records';
import type { Day, Instant } from '../types/vocabulary.types';
import { CLOCK_TOLERANCE_MS } from './inspection-order';

/** UTC+14, where each day begins. */
const FURTHEST_ZONE_MS = 14 * 3_600_000;
const INSTANT_LENGTH = 24;

/**
 * Sorts as text, in the order of actions. It is the stamp that the device gave the action. If the backend received
 * the action before that time, it is the time of arrival followed by the stamp, which keeps the device's own order.
 */
export type Order = string;

/** When something happened. */
export interface Moment {
  day: Day;
  order: Order;
  /** It was entered afterwards, so `order` tells only when it was entered. */
  isPast?: true;
}

export function isAfter(a: Moment, b: Moment): boolean {
  return (a.isPast || b.isPast) && a.day !== b.day ? a.day > b.day : a.order > b.order;
}

/** False if the device's clock ran well ahead of the backend's. */
export function isBelievable(order: Order): boolean {
  if (order.length <= INSTANT_LENGTH) return true;
  return Date.parse(order.slice(INSTANT_LENGTH)) <= Date.parse(order.slice(0, INSTANT_LENGTH)) + CLOCK_TOLERANCE_MS;
}

/** The time that the next action's stamp has to pass. */
export function instantOf(order: Order): Instant {
  return isBelievable(order) ? order.slice(-INSTANT_LENGTH) : order.slice(0, INSTANT_LENGTH);
}

/** The day itself, or else the day of `arrivedAt` if it had then begun nowhere on earth. */
export function dayNotAfter(day: Day, arrivedAt: Instant): Day {
  const arrivedOn = arrivedAt.slice(0, 10);
  return day <= arrivedOn || Date.parse(day) <= Date.parse(arrivedAt) + FURTHEST_ZONE_MS ? day : arrivedOn;
}

/** Format 1 has no `receivedAt`, but its backend pulled a future `updatedAt` back to the time of arrival. */
export function trueDay(day: Day, { receivedAt, updatedAt }: Envelope): Day {
  return dayNotAfter(day, receivedAt ?? updatedAt);
}

export function orderOf(stamp: Instant, receivedAt: Instant | undefined): Order {
  return receivedAt && receivedAt < stamp ? receivedAt + stamp : stamp;
}

function format1Order(stamp: Instant, { receivedAt, updatedAt }: Envelope): Order {
  const order = orderOf(stamp, receivedAt ?? updatedAt);
  return receivedAt || !isBelievable(order) ? order : stamp;
}

export function inspectionMoment(inspection: Inspection): Moment {
  const { orderAt, performedAt, performedOn, receivedAt, past } = inspection;
  const day = trueDay(performedOn, inspection);
  const order = orderAt ? orderOf(orderAt, receivedAt) : format1Order(performedAt, inspection);
  return past ? { day, order, isPast: true } : { day, order };
}

export function openingMoment(cycle: Cycle): Moment {
  const { orderAt, openedAt, openedOn, receivedAt } = cycle;
  const order = orderAt ? orderOf(orderAt, receivedAt) : format1Order(openedAt, cycle);
  return { day: trueDay(openedOn, cycle), order };
}

export function installationMoment(installation: Installation): Moment {
  const { installedOn, orderAt, receivedAt } = installation;
  return { day: trueDay(installedOn, installation), order: orderOf(orderAt, receivedAt) };
}

/** A record's place in the order of actions, if it has one. */
export function recordOrder({ entity, payload }: TypedRecord): Order | undefined {
  if (entity === 'inspection') return inspectionMoment(payload).order;
  if (entity === 'cycle') return openingMoment(payload).order;
  return 'orderAt' in payload && payload.orderAt ? orderOf(payload.orderAt, payload.receivedAt) : undefined;
}
