import type { SuggestedLot } from '@hei/register';
import { t } from '@hei/shared';
import type { ReactElement } from 'react';
import { dotted, Text, Tiles, type TableColumn } from '../../../components';

/** Tenths matter only while there are few. */
const hoursOf = (minutes: number): number => Number((minutes / 60).toFixed(minutes < 600 ? 1 : 0));

const savedOf = ({ inspectionsSaved: saved, inspectionsWithoutLot: total }: SuggestedLot): string =>
  t('lots.suggest.savedOf', { saved, total });

export function savingInWords(item: SuggestedLot): string {
  return t('lots.suggest.saves', { share: savedOf(item), count: hoursOf(item.minutesSaved) });
}

export function membersInWords({ siteName, lot }: SuggestedLot): string {
  return dotted(siteName, t('lots.members', { count: lot.memberIds.length }));
}

export const SUGGESTION_COLUMNS: TableColumn<SuggestedLot>[] = [
  { id: 'lot', label: t('lots.columns.lot'), width: 300, cell: ({ lot }) => <Text variant="strong">{lot.name}</Text> },
  { id: 'site', label: t('lots.columns.site'), width: 170, cell: ({ siteName }) => siteName },
  { id: 'members', label: t('lots.columns.members'), width: 90, cell: ({ lot }) => lot.memberIds.length },
  { id: 'saved', label: t('lots.detail.saved'), width: 140, cell: savedOf },
  { id: 'hours', label: t('lots.suggest.hoursSaved'), width: 100, cell: ({ minutesSaved }) => hoursOf(minutesSaved) },
];

export function SuggestionCard({ item }: { item: SuggestedLot }): ReactElement {
  return (
    <>
      <Text variant="heading">{item.lot.name}</Text>
      <Text variant="caption" tone="secondary">
        {membersInWords(item)}
      </Text>
      <Text>{savingInWords(item)}</Text>
    </>
  );
}

/** What all of the suggestions save together, and what that assumes. */
export function Savings({ lots }: { lots: readonly SuggestedLot[] }): ReactElement {
  const total = (valueOf: (item: SuggestedLot) => number): number => lots.reduce((sum, item) => sum + valueOf(item), 0);
  return (
    <>
      <Tiles
        tiles={[
          { label: t('lots.columns.members'), value: total(({ lot }) => lot.memberIds.length) },
          { label: t('lots.detail.saved'), value: total((item) => item.inspectionsSaved), testID: 'would-save' },
          { label: t('lots.suggest.hoursSaved'), value: hoursOf(total((item) => item.minutesSaved)) },
        ]}
      />
      <Text variant="caption" tone="secondary">
        {t('lots.suggest.assumes')}
      </Text>
    </>
  );
}
