export * from './actions';
export * from './deadlines';
export * from './defects';
export { latestEventIds } from './event-order';
export * from './fault-filter';
export * from './track-fault';
