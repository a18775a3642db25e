import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  getCompliance,
  HEAT_LEVELS,
  heatLevelOf,
  percentInDate,
  type AreaCompliance,
  type Compliance,
  type HeatLevel,
} from '@hei/register';
import { t } from '@hei/shared';
import { Button, Card, dotted, QueryView, ShortList, Tappable, Text } from '../../../components';
import { Legend } from '../../../components/charts/Legend';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useIsWide } from '../../../hooks/useIsWide';
import { useRegisterQuery } from '../../../hooks/useRegisterQuery';
import { RADIUS, scalable, SPACE, useTheme } from '../../../theme';

const AREAS_AT_FIRST = 9;
const AREAS_ADDED = 100;
const CONCERNS = ['overdue', 'unsuitable', 'openFaults', 'needsAssessment', 'suitabilityUnknown'] as const;

function useHeatColors(): Record<HeatLevel, { ground: string; ink: string; figure: string }> {
  const { pass, neutral, warning, fail, text } = useTheme().colors;
  return {
    clear: { ground: pass.tint, ink: text, figure: pass.text },
    open: { ground: neutral.tint, ink: text, figure: text },
    'some-overdue': { ground: warning.tint, ink: text, figure: warning.text },
    'many-overdue': { ground: fail.fill, ink: fail.onFill, figure: fail.onFill },
  };
}

/** The worst that is true of the area, so that its colour never speaks alone. */
function concernOf(area: AreaCompliance): string {
  const worst = CONCERNS.find((name) => area[name] > 0);
  return worst
    ? t(`dashboard.cell.${worst}`, { count: area[worst], total: area.equipment })
    : t('dashboard.cell.clear');
}

function AreaCell({ area }: { area: AreaCompliance }): ReactElement {
  const navigation = useAppNavigation();
  const { ground, ink, figure } = useHeatColors()[heatLevelOf(area)];
  return (
    <Tappable
      testID="heat-cell"
      style={[styles.cell, { backgroundColor: ground }]}
      onPress={() =>
        navigation.navigate('EquipmentList', { areaId: area.id, ...(area.overdue > 0 && { due: 'overdue' }) })
      }
    >
      <Text variant="label" numberOfLines={2} style={[styles.name, { color: ink }]}>
        {area.name}
      </Text>
      <Text variant="heading" style={{ color: figure }}>
        {t('dashboard.percent', { percent: percentInDate(area) ?? 0 })}
      </Text>
      <Text variant="caption" style={{ color: ink }}>
        {concernOf(area)}
      </Text>
    </Tappable>
  );
}

function SiteRow({ site, columns }: { site: Compliance['sites'][number]; columns: number }): ReactElement {
  const navigation = useAppNavigation();
  const isWide = useIsWide();
  const [limit, setLimit] = useState(AREAS_AT_FIRST);
  const shown = site.areas.length > limit + 1 ? site.areas.slice(0, limit) : site.areas;
  const slot = [styles.slot, isWide && { width: `${100 / columns}%` as const }];
  return (
    <View style={[styles.row, isWide && styles.wideRow]}>
      <Tappable
        style={[styles.site, isWide && styles.wideSite]}
        onPress={() => navigation.navigate('EquipmentList', { siteId: site.id })}
      >
        <Text variant="strong" numberOfLines={3}>
          {site.name}
        </Text>
        <Text variant="caption" tone="secondary">
          {dotted(
            t('dashboard.percentInDate', { percent: percentInDate(site) ?? 0 }),
            t('asAt.listed', { count: site.equipment }),
          )}
        </Text>
      </Tappable>
      <View style={styles.cells}>
        {shown.map((area) => (
          <View key={area.id} style={slot}>
            <AreaCell area={area} />
          </View>
        ))}
        {shown.length < site.areas.length && (
          <Button
            variant="plain"
            style={slot}
            label={t('dashboard.moreAreas', { count: site.areas.length - shown.length })}
            onPress={() => setLimit(limit + AREAS_ADDED)}
          />
        )}
      </View>
    </View>
  );
}

/** The same for every site, so that the cells line up. */
const columnsFor = (sites: Compliance['sites']): number =>
  [5, 4].find((count) => sites.some(({ areas }) => areas.length >= count)) ?? 3;

export const HeatMapCard = memo(function HeatMapCard(): ReactElement {
  const heat = useHeatColors();
  const compliance = useRegisterQuery(getCompliance);
  const legend = HEAT_LEVELS.map((level) => ({
    label: t(`dashboard.heat.${level}`),
    color: heat[level].ground,
    edge: heat[level].figure,
  }));
  return (
    <Card title={t('dashboard.heatMap')} action={<Legend entries={legend} />} testID="heat-map">
      <QueryView query={compliance}>
        {({ sites }) => (
          <ShortList>
            {sites.map((site) => (
              <SiteRow key={site.id} site={site} columns={columnsFor(sites)} />
            ))}
          </ShortList>
        )}
      </QueryView>
    </Card>
  );
});

const styles = StyleSheet.create({
  row: { paddingVertical: SPACE.xs },
  wideRow: { flexDirection: 'row', gap: SPACE.md },
  site: { justifyContent: 'center' },
  wideSite: { width: scalable(210) },
  cells: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap' },
  slot: { width: '50%', minWidth: scalable(128), padding: 2 },
  cell: { flexGrow: 1, borderRadius: RADIUS.control, paddingVertical: SPACE.sm, paddingHorizontal: 10 },
  name: { flexGrow: 1 },
});
