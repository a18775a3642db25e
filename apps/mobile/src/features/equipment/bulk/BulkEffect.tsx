import type { ReactElement } from 'react';
import type { BulkPreview } from '@hei/register';
import { formatDay, t, type Day } from '@hei/shared';
import { Callout, Divided, FactRow, Text, Tiles } from '../../../components';

const MOVES_SHOWN = 5;
const DIRECTIONS = ['later', 'unscheduled', 'earlier'] as const;

const dayOrNone = (day: Day | undefined): string => (day ? formatDay(day) : t('bulkChange.notDue'));

/** What a bulk change would do to the due dates. */
export function BulkEffect({ preview, selected }: { preview: BulkPreview; selected: number }): ReactElement {
  const { changed, moves, questions } = preview;
  const all = DIRECTIONS.flatMap((direction) => moves[direction]);
  const warnings = [
    ...(['nowOverdue', 'nowUnsuitable'] as const).flatMap((name) =>
      preview[name] > 0 ? t(`bulkChange.${name}`, { count: preview[name] }) : [],
    ),
    ...(preview.holdsLot ? [t('lotRules.warnings.inherits-hold')] : []),
    ...questions.map(({ message }) => message),
  ];
  return (
    <>
      <Text testID="bulk-summary">
        {t('bulkChange.changed', { count: changed })}
        {changed > 0 && changed < selected && ` ${t('bulkChange.unchanged', { count: selected - changed })}`}
        {changed > 0 && all.length === 0 && ` ${t('bulkChange.noDateMoves')}`}
      </Text>
      {all.length > 0 && (
        <>
          <Tiles
            tiles={DIRECTIONS.map((direction) => ({
              label: t(`bulkChange.${direction}`),
              value: moves[direction].length,
              testID: `bulk-${direction}`,
            }))}
          />
          <Divided>
            {all.slice(0, MOVES_SHOWN).map(({ tagNo, from, to }, index) => (
              <FactRow
                key={index}
                label={tagNo}
                value={t('bulkChange.move', { from: dayOrNone(from), to: dayOrNone(to) })}
              />
            ))}
          </Divided>
        </>
      )}
      {all.length > MOVES_SHOWN && (
        <Text tone="secondary">{t('bulkChange.more', { count: all.length - MOVES_SHOWN })}</Text>
      )}
      {warnings.length > 0 && <Callout tone="warning" message={warnings.join('\n')} testID="bulk-warnings" />}
    </>
  );
}
