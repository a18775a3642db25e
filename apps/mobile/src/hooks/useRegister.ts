import { createContext } from 'react';
import type { Register } from '@hei/register';
import { useProvided } from './useProvided';

export const RegisterContext = createContext<Register | undefined>(undefined);

export function useRegister(): Register {
  return useProvided(RegisterContext, 'RegisterProvider');
}
