import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { rehearseImport, type ImportEffect, type ImportPlan } from '@hei/register';
import { messageOf } from '@hei/shared';
import { Callout, Card, ProgressBar, SectionTitle, Tiles } from '../../components';
import { useRegister } from '../../hooks/useRegister';

/** Someone who is still giving answers would only stop it again. */
const PAUSE_BEFORE_REHEARSAL_MS = 300;

interface Rehearsal {
  plan?: ImportPlan;
  done?: number;
  effect?: ImportEffect;
  failure?: string;
}

function useRehearsal(plan: ImportPlan, isWanted: boolean): Rehearsal {
  const register = useRegister();
  const [rehearsal, setRehearsal] = useState<Rehearsal>({});
  useEffect(() => {
    if (!isWanted) return undefined;
    let isStopped = false;
    const onProgress = (done: number): void => {
      if (isStopped) throw new Error('The rehearsal is no longer wanted.');
      setRehearsal({ plan, done });
    };
    const timer = setTimeout(() => {
      rehearseImport(register, plan, onProgress).then(
        (effect) => setRehearsal({ plan, effect }),
        (error: unknown) => isStopped || setRehearsal({ plan, failure: messageOf(error) }),
      );
    }, PAUSE_BEFORE_REHEARSAL_MS);
    return () => {
      isStopped = true;
      clearTimeout(timer);
    };
  }, [register, plan, isWanted]);
  return rehearsal.plan === plan ? rehearsal : {};
}

/** The register's counts now and after the import. `isBusy` makes way for other work on the file. */
export function EffectCard({ plan, isBusy }: { plan: ImportPlan; isBusy: boolean }): ReactElement {
  const { t } = useTranslation();
  // Other screens must not see a rehearsal's rows, so they would have to wait for it.
  const isInView = useIsFocused();
  const { effect, failure, done = 0 } = useRehearsal(plan, isInView && !isBusy);
  if (failure) return <Callout tone="warning" title={t('importScreen.effect.failed')} message={failure} />;
  return (
    <>
      <SectionTitle title={t('importScreen.effect.title')} />
      {effect ? (
        <Tiles
          tiles={(['overdue', 'unsuitable', 'openFaults'] as const).map((name) => ({
            label: t(`importScreen.effect.${name}`),
            value: t('importScreen.effect.change', { before: effect.before[name], after: effect.after[name] }),
            tone: effect.after[name] > effect.before[name] ? 'fail' : undefined,
            testID: `import-effect-${name}`,
          }))}
        />
      ) : (
        <Card>
          <ProgressBar label={t('importScreen.effect.working')} done={done} total={1} />
        </Card>
      )}
    </>
  );
}
