import { getShutdownWork, type ShutdownWork } from '@hei/register';
import { daySchema, formatDay, shutdownProblems, t, type Shutdown } from '@hei/shared';
import { useState, type ReactElement } from 'react';
import { Choices, Columns, DateField, EmptyState, QueryView, Text } from '../../components';
import { SKIP, useRegisterQuery } from '../../hooks/useRegisterQuery';
import { useToday } from '../../hooks/useToday';
import { useUrlFilter } from '../../hooks/useUrlFilter';
import { ForecastList } from './ForecastList';

const DATES = ['from', 'to', 'next'] as const;
const PARTS = ['during', 'before'] as const;

function parseDates(params: Record<string, unknown>): Partial<Shutdown> {
  return Object.fromEntries(DATES.map((name) => [name, daySchema.safeParse(params[name]).data]));
}

export function ShutdownScreen(): ReactElement {
  const [dates, setDates] = useUrlFilter(parseDates);
  // A year that is still being typed is no date yet, so the address cannot hold it.
  const [typed, setTyped] = useState(dates);
  const [part, setPart] = useState<keyof ShutdownWork>('during');
  const problems = shutdownProblems(dates, useToday());
  const { from, to, next } = dates;
  const shutdown = from && to && next && problems.length === 0 ? { from, to, next } : undefined;
  const query = useRegisterQuery(getShutdownWork, shutdown ?? SKIP);
  const during = shutdown && {
    name: t('plan.shutdown.packName', { day: formatDay(shutdown.from) }),
    countsFrom: from,
    finishBy: to,
  };

  function change(changed: Partial<Shutdown>): void {
    setTyped(changed);
    setDates(changed);
  }

  return (
    <ForecastList
      title={t('plan.shutdown.title')}
      subtitle={t('plan.title')}
      ids={query.data?.[part] ?? []}
      pack={{ grade: 'detailed', ...(part === 'during' && during) }}
      testID="shutdown"
      empty={
        shutdown ? (
          <QueryView query={query}>{() => <EmptyState icon="power" title={t('plan.shutdown.none')} />}</QueryView>
        ) : (
          <EmptyState icon="power" title={t('plan.shutdown.action')} message={t('plan.shutdown.prompt')} />
        )
      }
    >
      <Columns minWidth={150}>
        {DATES.map((name) => (
          <DateField
            key={name}
            label={t(`plan.shutdown.${name}`)}
            value={typed[name]}
            error={problems.find(({ field }) => field === name)?.message}
            testID={`shutdown-${name}`}
            onChange={(day) => change({ ...typed, [name]: day })}
          />
        ))}
      </Columns>
      {shutdown && (
        <>
          <Choices
            label={t('plan.measure.label')}
            options={PARTS.map((value) => ({ value, label: t(`plan.shutdown.${value}`) }))}
            value={part}
            testID="shutdown-part"
            onChange={setPart}
          />
          <Text tone="secondary">{t(`plan.shutdown.${part}Hint`)}</Text>
        </>
      )}
    </ForecastList>
  );
}
