import type { ReactNode } from 'react';
import type { Action } from '@hei/shared';
import { Callout } from '../../components';
import { useWhyNot } from '../../hooks/useCan';

/** Shows a form or a group of fields to those who may take the action, and tells the others who can. */
export function Allowed({ to, children }: { to: Action; children: ReactNode }): ReactNode {
  const message = useWhyNot(to);
  return message === undefined ? children : <Callout tone="neutral" message={message} testID={`who-can-${to}`} />;
}
