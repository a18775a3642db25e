import { useContext, type Context } from 'react';

export function useProvided<Value>(context: Context<Value | undefined>, providerName: string): Value {
  const value = useContext(context);
  if (value === undefined) throw new Error(`This component must be inside ${providerName}.`);
  return value;
}
