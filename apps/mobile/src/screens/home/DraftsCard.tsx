import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { listDrafts } from '@hei/register';
import { formatDay } from '@hei/shared';
import { LinkRow, RowsCard, ShortList, WorstFaultBadge } from '../../components';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useRegisterQuery } from '../../hooks/useRegisterQuery';

/** An inspection that was never submitted counts for nothing, so it stays in view until it is finished or discarded. */
export const DraftsCard = memo(function DraftsCard(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const drafts = useRegisterQuery(listDrafts).data;
  if (!drafts?.length) return null;
  return (
    <RowsCard title={t('home.drafts')}>
      <ShortList>
        {drafts.map(({ equipmentId, tagNo, grade, startedOn, worstFault }) => (
          <LinkRow
            key={equipmentId}
            icon="clipboard-outline"
            tone="warning"
            title={tagNo}
            subtitle={t('home.draft', { grade: t(`terms.grade.${grade}`), day: formatDay(startedOn) })}
            testID="draft-row"
            onPress={() => navigation.navigate('InspectionForm', { equipmentId })}
          >
            {worstFault && <WorstFaultBadge severity={worstFault} />}
          </LinkRow>
        ))}
      </ShortList>
    </RowsCard>
  );
});
