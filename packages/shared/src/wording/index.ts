// Wording that screens and documents share.
export * from './dotted';
export * from './fault-history';
export * from './inspection-facts';
export * from './item-facts';
