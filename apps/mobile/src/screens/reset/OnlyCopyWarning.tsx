import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { countHoldings, type Holdings, type Register } from '@hei/register';
import { recordType } from '@hei/shared';
import { Callout, QueryView, Tiles } from '../../components';
import { shownCounts } from '../../features/backup/record-counts';
import { useRegisterQuery } from '../../hooks/useRegisterQuery';
import { photoStore } from '../../platform/photos';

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
              tiles={[
                ...shownCounts(counts.records).map(({ entity, label, count }) => ({
                  label,
                  value: count,
                  testID: `reset-${recordType(entity).plural}`,
                })),
                { label: t('reset.photos', { count: counts.photos }), value: counts.photos, testID: 'reset-photos' },
              ]}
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
