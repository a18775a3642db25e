export * from './identity-provider';
export * from './postgres';
export * from './servers';
export * from './sign-in';
