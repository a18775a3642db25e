import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Band, Lot, Risk, RiskFactors, Surroundings } from '@hei/shared';
import { Row, Text } from '../../components';
import { RADIUS, SPACE, useTheme, type Tone } from '../../theme';

const BAND_TONES: Record<Band, Tone> = { low: 'pass', medium: 'warning', high: 'fail' };

interface Props {
  risk: Risk;
  factors: RiskFactors;
  surroundings: Surroundings | undefined;
  lot: Lot | undefined;
}

export function RiskSummary({ risk, factors, surroundings, lot }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const tone = BAND_TONES[risk.band];
  const figures = {
    score: risk.score,
    band: t(`terms.band.${risk.band}`),
    interval: t('terms.months', { count: risk.intervalMonths }),
  };
  const basis = [
    t('equipment.risk.factors', { likelihood: factors.likelihood, consequence: factors.consequence }),
    surroundings &&
      t('equipment.risk.surroundings', {
        zone: surroundings.zone,
        environment: t(`terms.environment.${surroundings.environment}`).toLowerCase(),
      }),
    factors.movable && t(`equipment.risk.movable.${factors.movable}`),
    lot && t('equipment.risk.lotCap', { interval: t('terms.months', { count: lot.intervalMonths }) }),
  ];
  return (
    <View aria-live="polite" style={[styles.box, { backgroundColor: colors.page }]}>
      <Row gap="md">
        {(['score', 'band', 'interval'] as const).map((name) => (
          <View key={name} style={styles.figure}>
            <Text variant="caption" tone="secondary">
              {t(`equipment.risk.${name}`)}
            </Text>
            <Text variant="heading" tone={name === 'band' ? tone : undefined} testID={`risk-${name}`}>
              {figures[name]}
            </Text>
          </View>
        ))}
      </Row>
      <Text variant="caption" tone="secondary">
        {basis.filter(Boolean).join(' ')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  box: { padding: SPACE.md, gap: SPACE.sm, borderRadius: RADIUS.control },
  figure: { flexGrow: 1 },
});
