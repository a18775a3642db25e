import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { listEquipment } from '@hei/register';
import { Button, Divided, QueryView, RowsCard } from '../../components';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useRegisterQuery } from '../../hooks/useRegisterQuery';
import { DueRow } from '../../features/equipment/DueRow';

const ROWS = 5;

/** The head of the list that one of Home's counts opens. */
export const UpNextCard = memo(function UpNextCard({ due }: { due: 'overdue' | 'due-soon' }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const query = useRegisterQuery(listEquipment, { due });
  return (
    <RowsCard
      title={t(`home.upNext.${due}`)}
      testID="up-next"
      action={
        <Button
          variant="plain"
          label={t('home.seeAll')}
          onPress={() => navigation.navigate('EquipmentList', { due })}
        />
      }
    >
      <QueryView query={query}>
        {({ items }) => (
          <Divided>
            {items.slice(0, ROWS).map((summary) => (
              <DueRow key={summary.equipment.id} summary={summary} testID="up-next-row" />
            ))}
          </Divided>
        )}
      </QueryView>
    </RowsCard>
  );
});
