import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { countHoldings, type Holdings, type Register } from '@hei/register';
import { Callout, QueryView, Tiles } from '../../components';
import { useRegisterQuery } from '../../hooks/useRegisterQuery';
import { photoStore } from '../../platform/photos';

const KINDS = ['sites', 'equipment', 'lots', 'inspections', 'faults', 'photos'] as const;

async function countWithPhotos(register: Register): Promise<Holdings & { photos: number }> {
  return { ...(await countHoldings(register)), photos: await photoStore.count() };
}

export function OnlyCopyWarning({ children }: PropsWithChildren): ReactElement {
  const { t } = useTranslation();
  const holdings = useRegisterQuery(countWithPhotos);
  return (
    <>
      <Callout
        tone="fail"
        title={t('reset.onlyCopy.title')}
        message={t('reset.onlyCopy.body')}
        testID="reset-warning"
      />
      <QueryView query={holdings}>
        {(counts) => (
          <>
            <Tiles
              tiles={KINDS.map((kind) => ({
                label: t(`reset.counts.${kind}`),
                value: counts[kind],
                testID: `reset-${kind}`,
              }))}
            />
            {counts.drafts > 0 && (
              <Callout
                tone="warning"
                title={t('reset.unsent.drafts', { count: counts.drafts })}
                message={t('reset.onlyCopy.drafts')}
                testID="reset-drafts"
              />
            )}
          </>
        )}
      </QueryView>
      {!holdings.isPending && children}
    </>
  );
}
