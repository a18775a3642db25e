import { countUnsent } from '@hei/register';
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
  const { status } = useSync();

  return async () => {
    const unsent = await run(countUnsent);
    if (!unsent.ok) return;
    const count = unsent.value.pending + unsent.value.rejected + unsent.value.photos;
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
