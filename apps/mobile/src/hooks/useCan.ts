import { createContext, useContext } from 'react';
import { can, t, whyNot, type Action, type Role } from '@hei/shared';
import { AskContext } from './useConfirm';

/** The signed-in person's role. The other two modes have none, and allow everything. */
export const RoleContext = createContext<Role | undefined>(undefined);

/** Says who can take the action, if this person cannot. */
export function useWhyNot(action: Action | undefined): string | undefined {
  const role = useContext(RoleContext);
  return role && action && !can(role, action) ? whyNot(role, action) : undefined;
}

export function useCan(action: Action): boolean {
  return useWhyNot(action) === undefined;
}

/** If this person cannot take the action, what its control does instead: it says who can. */
export function useRefusedPress(action: Action | undefined): (() => void) | undefined {
  const message = useWhyNot(action);
  // The dialog's own buttons are outside its provider.
  const confirm = useContext(AskContext);
  return message === undefined ? undefined : () => void confirm?.({ title: t('roles.notAllowed'), message });
}
