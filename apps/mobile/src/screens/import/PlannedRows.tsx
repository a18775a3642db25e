import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { describeRow, type ImportPlan } from '@hei/register';
import { Badge, Card, LinkRow, WorstFaultBadge } from '../../components';
import { GrowingList } from '../../components/GrowingList';

export function PlannedRows({ plan }: { plan: ImportPlan }): ReactElement | null {
  const { t } = useTranslation();
  // What is about to be overwritten matters most, so updates come first.
  const rows = useMemo(
    () => ['update', 'create'].flatMap((kind) => plan.rows.filter(({ action }) => action === kind)),
    [plan],
  );
  if (rows.length === 0) return null;
  return (
    <Card title={t('importScreen.willLoad')} testID="import-rows">
      <GrowingList items={rows}>
        {(planned) => (
          <LinkRow
            key={planned.row}
            title={planned.changes.tagNo ?? planned.current?.tagNo ?? t('importScreen.row', { row: planned.row })}
            subtitle={describeRow(planned, plan.reading).join('\n')}
          >
            {planned.worstFault && <WorstFaultBadge severity={planned.worstFault} />}
            <Badge
              tone={planned.current || planned.worstFault ? 'primary' : 'pass'}
              label={t(`importScreen.action.${planned.action}`)}
            />
          </LinkRow>
        )}
      </GrowingList>
    </Card>
  );
}
