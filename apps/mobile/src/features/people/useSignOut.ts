import { t } from '@hei/shared';
import { useCommand } from '../../hooks/useCommand';
import { useConfirm } from '../../hooks/useConfirm';
import { useModeMachine } from '../../hooks/useMode';
import { useSync } from '../../hooks/useSync';

/** Asks first, since nobody can get back in without a connection. */
export function useSignOut(): () => Promise<void> {
  const machine = useModeMachine();
  const confirm = useConfirm();
  const { run } = useCommand();
  const { unsent, status } = useSync();

  return async () => {
    const count = unsent ? unsent.pending + unsent.rejected + unsent.photos : 0;
    const lines = [
      t('login.signOut.message'),
      status.problem?.kind === 'unreachable' && t('login.signOut.offline'),
      count > 0 && t('login.signOut.unsent', { count }),
    ];
    const agreed = await confirm({
      title: t('login.signOut.title'),
      message: lines.filter(Boolean).join('\n\n'),
      confirmLabel: t('login.signOut.action'),
    });
    if (agreed) await run(machine.signOut);
  };
}
