import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getCompliance, type HomeCounts } from '@hei/register';
import { t } from '@hei/shared';
import { Button, Card, Columns, Divided, QueryView, TutorialTarget } from '../../../components';
import { BarList } from '../../../components/charts/BarList';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useRegisterQuery } from '../../../hooks/useRegisterQuery';
import { SPACE, TARGET, useTheme } from '../../../theme';
import { AttentionRow } from '../AttentionCard';
import { InDateCard } from './InDateCard';

const CARD_WIDTH = 280;

/** The figures that the dashboard leads with. */
export function ComplianceCards({ counts }: { counts: HomeCounts }): ReactElement {
  const { colors } = useTheme();
  const navigation = useAppNavigation();
  const compliance = useRegisterQuery(getCompliance);
  const deferred = compliance.data?.deferred;
  return (
    <Columns minWidth={CARD_WIDTH}>
      <TutorialTarget name="dashboard" fills>
        <InDateCard counts={counts} />
      </TutorialTarget>
      <Card
        title={t('dashboard.byAge')}
        action={
          !!deferred && (
            <Button
              variant="plain"
              label={t('dashboard.deferred', { count: deferred })}
              testID="count-deferred"
              style={styles.deferred}
              onPress={() => navigation.navigate('EquipmentList', { due: 'overdue', deferred: true })}
            />
          )
        }
        style={styles.card}
      >
        <View style={styles.ages}>
          <QueryView query={compliance}>
            {({ overdueByAge }) => (
              <BarList
                testID="overdue-age"
                color={colors.fail.fill}
                bars={overdueByAge.map(({ age, count }) => ({
                  key: age,
                  label: t(`dashboard.age.${age}`),
                  value: count,
                  onPress: () => navigation.navigate('EquipmentList', { due: 'overdue', overdueBy: age }),
                }))}
              />
            )}
          </QueryView>
        </View>
      </Card>
      <Card title={t('dashboard.attention')} style={styles.card}>
        <Divided>
          {(['lateFaults', 'unsuitable', 'needsAssessment'] as const).map((name) => (
            <AttentionRow key={name} name={name} count={counts[name]} />
          ))}
        </Divided>
      </Card>
    </Columns>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  // It reaches into the padding, so that the three titles stay level.
  deferred: { margin: -SPACE.md },
  ages: { minHeight: 4 * TARGET },
});
