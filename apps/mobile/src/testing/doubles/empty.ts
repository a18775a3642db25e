// Stands for a module that Metro leaves out of the bundles.
export {};
