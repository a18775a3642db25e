import { getLotDetail } from '@hei/register';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, QueryScreen, Screen } from '../../components';
import { useRegisterQuery } from '../../hooks/useRegisterQuery';
import type { RouteProps } from '../../navigation/routes.types';
import { LotOverview } from './detail/LotOverview';

export function LotScreen({ route }: RouteProps<'Lot'>): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryScreen title={t('lots.detail.title')} query={useRegisterQuery(getLotDetail, route.params.lotId)}>
      {(detail) =>
        detail.lot.deleted ? (
          <Screen title={detail.lot.name}>
            <EmptyState
              icon="trash-outline"
              title={t('lots.detail.deleted')}
              message={t('lots.detail.deletedMessage')}
            />
          </Screen>
        ) : (
          <LotOverview detail={detail} />
        )
      }
    </QueryScreen>
  );
}
