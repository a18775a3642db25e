import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkRow, RowsCard } from '../../components';
import { useAppNavigation } from '../../hooks/useAppNavigation';

/** Without an area, the round starts by asking for one. */
export function TaggingRoundLink({ areaId }: { areaId?: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <RowsCard>
      <LinkRow
        icon="pricetags"
        title={t('scan.round.title')}
        subtitle={t('scan.round.hint')}
        needs="link-tag"
        testID="open-tagging-round"
        onPress={() => navigation.navigate('TaggingRound', { areaId })}
      />
    </RowsCard>
  );
}
