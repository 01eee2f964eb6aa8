import { use, type Context } from 'react';

export function useRequiredContext<T>(context: Context<T | undefined>): T {
  const value = use(context);
  if (value === undefined) throw new Error('A hook was used outside its provider.');
  return value;
}
