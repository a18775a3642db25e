import { listFailureRates, listRepeatedFaults, MOST_REPEATS, type RateGrouping } from '@hei/register';
import { formatDay, t, type FaultFilter } from '@hei/shared';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Badge,
  Choices,
  dotted,
  EmptyState,
  LinkRow,
  ProgressBar,
  QueryView,
  RowsCard,
  Screen,
  Text,
} from '../../components';
import { useRegisterQuery } from '../../hooks/useRegisterQuery';
import { useUrlFilter } from '../../hooks/useUrlFilter';
import { openTab } from '../../navigation/navigation-ref';

const GROUPINGS = ['item', 'manufacturer', 'model', 'area'] as const;
const OPTIONS = GROUPINGS.map((value) => ({ value, label: t(`faults.repeats.grouping.${value}`) }));

function parseGrouping(params: Record<string, unknown>): { by: (typeof GROUPINGS)[number] } {
  return { by: GROUPINGS.find((grouping) => grouping === params.by) ?? 'item' };
}

function openFaults(filter: FaultFilter): void {
  openTab('Faults', Object.fromEntries(Object.entries(filter).map(([name, value]) => [name, value?.toString()])));
}

function Ranking({
  hint,
  whyEmpty,
  children,
}: {
  hint: string;
  whyEmpty: string;
  children: ReactElement[];
}): ReactElement {
  if (children.length === 0) return <EmptyState icon="repeat" title={t('faults.repeats.none')} message={whyEmpty} />;
  return (
    <>
      <Text tone="secondary">{hint}</Text>
      <RowsCard>{children}</RowsCard>
      {children.length === MOST_REPEATS && (
        <Text tone="secondary">{t('faults.repeats.top', { count: MOST_REPEATS })}</Text>
      )}
    </>
  );
}

function RepeatsOnItems(): ReactElement {
  return (
    <QueryView query={useRegisterQuery(listRepeatedFaults)}>
      {(repeats) => (
        <Ranking hint={t('faults.repeats.itemHint')} whyEmpty={t('faults.repeats.noItems')}>
          {repeats.map(({ tagNo, title, faults, lastOn, filter }) => (
            <LinkRow
              key={JSON.stringify(filter)}
              title={tagNo}
              subtitle={dotted(title, t('faults.repeats.last', { day: formatDay(lastOn) }))}
              testID="repeat-row"
              onPress={() => openFaults(filter)}
            >
              <Badge tone="warning" icon="repeat" label={t('faults.repeats.times', { count: faults })} />
            </LinkRow>
          ))}
        </Ranking>
      )}
    </QueryView>
  );
}

function Rates({ by }: { by: RateGrouping }): ReactElement {
  return (
    <QueryView query={useRegisterQuery(listFailureRates, by)}>
      {(rates) => (
        <Ranking hint={t('faults.repeats.rateHint')} whyEmpty={t('faults.repeats.noRates')}>
          {rates.map(({ name, area, title, faults, failedItems: failed, items, filter }) => {
            const percent = Number(((100 * failed) / items).toPrecision(2));
            const label = dotted(
              t('faults.repeats.rate', { failed, count: items, percent }),
              t('faults.count', { count: faults }),
            );
            return (
              <LinkRow
                key={JSON.stringify(filter)}
                title={title}
                subtitle={dotted(name, area?.name, area && t('terms.zone', area))}
                testID="rate-row"
                onPress={() => openFaults(filter)}
              >
                <View style={styles.bar}>
                  <ProgressBar tone="warning" label={label} done={failed} total={items} />
                </View>
              </LinkRow>
            );
          })}
        </Ranking>
      )}
    </QueryView>
  );
}

export function RepeatsScreen(): ReactElement {
  const [{ by }, choose] = useUrlFilter(parseGrouping);
  return (
    <Screen title={t('faults.repeats.title')} subtitle={t('faults.repeats.subtitle')} testID="repeats-screen">
      <Choices
        label={t('faults.repeats.by')}
        options={OPTIONS}
        minWidth={140}
        value={by}
        testID="repeats-by"
        onChange={(next) => choose({ by: next })}
      />
      {by === 'item' ? <RepeatsOnItems /> : <Rates by={by} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ bar: { width: '100%' } });
