import { listAreasToTag } from '@hei/register';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Button, EmptyState, LinkRow, PagedList, RowsCard, Screen } from '../../components';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useRegisterQuery } from '../../hooks/useRegisterQuery';

export function RoundAreaList(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const query = useRegisterQuery(listAreasToTag);
  return (
    <Screen title={t('scan.round.title')} subtitle={t('scan.round.chooseArea')} scroll={false} width="reading">
      <PagedList
        query={query}
        keyOf={({ id }) => id}
        renderItem={({ id, name, siteName, untagged }) => (
          <RowsCard>
            <LinkRow
              title={name}
              subtitle={siteName}
              testID="round-area"
              onPress={() => navigation.replace('TaggingRound', { areaId: id })}
            >
              <Badge tone="primary" label={t('scan.round.untagged', { count: untagged })} />
            </LinkRow>
          </RowsCard>
        )}
        empty={
          <EmptyState
            icon="pricetags-outline"
            title={t('scan.round.nothingToTag')}
            message={t('scan.round.nothingToTagHint')}
          >
            <Button variant="outlined" label={t('common.back')} onPress={navigation.goBack} />
          </EmptyState>
        }
      />
    </Screen>
  );
}
