import {
  listReviewedInspectors,
  listReviewIds,
  listReviews,
  MAX_REVIEWED_AT_ONCE,
  REVIEW_STATUSES,
  type ReviewFilter,
  type ReviewSummary,
} from '@hei/register';
import { dotted, formatDay, t } from '@hei/shared';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import {
  Button,
  Choices,
  DataTable,
  EmptyState,
  FilterChip,
  Row,
  Screen,
  Stack,
  Text,
  useMatchingSelection,
  type TableColumn,
} from '../../components';
import { Caption } from '../../components/Text';
import { ConcernBadges } from '../../features/audit/ReviewCard';
import { ReviewDialog } from '../../features/audit/ReviewDialog';
import { equipmentName } from '../../features/equipment/EquipmentLink';
import { useCan } from '../../hooks/useCan';
import { useIsWide } from '../../hooks/useIsWide';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useRegisterQuery } from '../../hooks/useRegisterQuery';
import { useUrlFilter } from '../../hooks/useUrlFilter';
import type { RouteProps } from '../../navigation/routes.types';

const addressSchema = z.object({
  status: z.enum(REVIEW_STATUSES).optional().catch(undefined),
  inspector: z.string().optional().catch(undefined),
});
const STATUS_OPTIONS = REVIEW_STATUSES.map((value) => ({ value, label: t(`review.status.${value}`) }));

const gradeOf = ({ inspection }: ReviewSummary): string => t(`terms.grade.${inspection.grade}`);
const dayOf = ({ inspection }: ReviewSummary): string => formatDay(inspection.performedOn);
const remarksOn = ({ concerns, steps }: ReviewSummary): ReactElement => (
  <>
    <ConcernBadges concerns={concerns} />
    <Caption>{steps.at(-1)?.comment}</Caption>
  </>
);

const COLUMNS: TableColumn<ReviewSummary>[] = [
  {
    id: 'tagNo',
    label: t('reports.column.tagNo'),
    width: 150,
    cell: ({ equipment, inspection }) => (
      <>
        <Text variant="strong">{equipmentName(equipment)}</Text>
        <Caption>{inspection.place?.areaName}</Caption>
      </>
    ),
  },
  { id: 'date', label: t('reports.column.date'), width: 110, cell: dayOf },
  { id: 'grade', label: t('reports.column.grade'), width: 80, cell: gradeOf },
  { id: 'inspector', label: t('reports.column.inspector'), width: 140, cell: ({ inspection }) => inspection.inspector },
  { id: 'concerns', label: t('review.concerns'), width: 260, cell: remarksOn },
];

function InspectionCard({ item }: { item: ReviewSummary }): ReactElement {
  return (
    <Stack gap="xs">
      <Text variant="heading">{equipmentName(item.equipment)}</Text>
      <Caption>{dotted(gradeOf(item), dayOf(item), item.inspection.inspector)}</Caption>
      {remarksOn(item)}
    </Stack>
  );
}

export function ReviewsScreen({ navigation }: RouteProps<'Reviews'>): ReactElement {
  const isWide = useIsWide();
  const [filter, setAddress] = useUrlFilter(addressSchema.parse);
  const { status = 'waiting' } = filter;
  const query = usePagedQuery(listReviews, filter);
  const count = query.total ?? 0;
  const inspectors = useRegisterQuery(listReviewedInspectors).data ?? [];
  // On a phone a card either opens or selects, so selecting is a mode there.
  const [chosen, setChosen] = useState<Set<string>>();
  const ids = chosen ?? new Set<string>();
  const loadedIds = query.data?.map(({ id }) => id) ?? [];
  const selection = useMatchingSelection(
    { ids, onChange: setChosen },
    (register) => listReviewIds(register, filter),
    loadedIds,
    Math.min(count, MAX_REVIEWED_AT_ONCE),
  );
  const maySelect = useCan('review-inspection') && status === 'waiting' && count > 0;
  const isSelecting = maySelect && (isWide || chosen !== undefined);
  const [isSigning, setIsSigning] = useState(false);

  function change(changed: ReviewFilter): void {
    setChosen(undefined);
    setAddress({ ...filter, ...changed });
  }

  function closeDialog(isSaved: boolean): void {
    setIsSigning(false);
    if (isSaved) setChosen(undefined);
  }

  const signOff = ids.size > 0 && (
    <Button
      icon="checkmark-done"
      label={t('review.signOff', { count: ids.size })}
      testID="sign-off-selected"
      onPress={() => setIsSigning(true)}
    />
  );
  const toggle = maySelect && (
    <Button
      variant="plain"
      label={t(chosen ? 'common.cancel' : 'review.select')}
      testID="select-reviews"
      onPress={() => setChosen(chosen ? undefined : new Set())}
    />
  );

  return (
    <Screen
      title={t('review.heading')}
      scroll={false}
      actions={isWide ? signOff : toggle}
      footer={!isWide && signOff}
      testID="reviews-screen"
    >
      <DataTable
        query={query}
        columns={COLUMNS}
        Card={InspectionCard}
        keyOf={({ id }) => id}
        nameOf={(item) => dotted(equipmentName(item.equipment), dayOf(item))}
        testIdOf={() => 'review-row'}
        onOpen={({ id }) => navigation.navigate('Inspection', { inspectionId: id })}
        selection={isSelecting ? selection : undefined}
        header={
          <>
            <Choices
              label={t('review.show')}
              options={STATUS_OPTIONS}
              value={status}
              minWidth={90}
              testID="reviews"
              onChange={(next) => change({ status: next })}
            />
            <Row>
              <FilterChip
                label={t('reports.column.inspector')}
                options={inspectors.map((name) => ({ value: name, label: name }))}
                value={filter.inspector}
                onChange={(inspector) => change({ inspector })}
              />
              <Text variant="label" tone="secondary" aria-live="polite" testID="review-count" style={styles.count}>
                {query.data && t('review.count', { count })}
              </Text>
              {isSelecting && !isWide && (
                <Button variant="plain" label={t('review.selectAll')} onPress={() => selection.setAll(true)} />
              )}
            </Row>
            {status === 'waiting' && <Caption>{t('review.about')}</Caption>}
          </>
        }
        empty={
          <EmptyState icon="checkmark-done" title={t(`review.empty.${status}`)} message={t('review.emptyMessage')} />
        }
      />
      {isSigning && <ReviewDialog inspectionIds={[...ids]} outcome="signed-off" onClose={closeDialog} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ count: { flexGrow: 1 } });
