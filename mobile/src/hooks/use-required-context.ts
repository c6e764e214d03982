import { use, type Context } from 'react';

export function useRequiredContext<Value>(context: Context<Value | null>): Value {
  const value = use(context);
  if (value === null)
    throw new Error('Context value is null: the component is rendered outside its provider');
  return value;
}
