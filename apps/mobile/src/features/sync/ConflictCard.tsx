import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { keepCurrent, restoreOther, type ConflictSummary } from '@hei/register';
import { formatInstant } from '@hei/shared';
import { Button, Card, Divided, Text } from '../../components';
import { useCommand } from '../../hooks/useCommand';
import { showToast } from '../../platform/toast';
import { SPACE } from '../../theme';

const SIDES = ['current', 'other'] as const;
const CHOICES = {
  current: { name: 'keep', command: keepCurrent },
  other: { name: 'restore', command: restoreOther },
} as const;

type Side = (typeof SIDES)[number];

/** One row of the comparison, with the version that stands on the left. */
function SideBySide({ label, children }: { label?: string; children(side: Side): ReactNode }): ReactElement {
  return (
    <View style={styles.row}>
      {label !== undefined && (
        <Text variant="label" tone="secondary">
          {label}
        </Text>
      )}
      <View style={styles.sides}>
        {SIDES.map((side) => (
          <View key={side} style={styles.side} testID={`conflict-${side}`}>
            {children(side)}
          </View>
        ))}
      </View>
    </View>
  );
}

export function ConflictCard({ conflict }: { conflict: ConflictSummary }): ReactElement {
  const { t } = useTranslation();
  const { run, pending } = useCommand();

  async function choose(side: Side): Promise<void> {
    const { ok } = await run((register, options) => CHOICES[side].command(register, conflict.id, options));
    if (ok) showToast(t('sync.conflict.settled'));
  }

  return (
    <Card title={conflict.label} testID="conflict" style={styles.card}>
      <Divided>
        <SideBySide>
          {(side) => (
            <>
              <Text variant="strong">{t(`sync.conflict.${side}`)}</Text>
              <Text variant="caption" tone="secondary">
                {`${conflict[side].by}\n${formatInstant(conflict[side].at)}`}
              </Text>
            </>
          )}
        </SideBySide>
        {conflict.fields.map((field) => (
          <SideBySide key={field.field} label={field.label}>
            {(side) => <Text selectable>{field[side]}</Text>}
          </SideBySide>
        ))}
      </Divided>
      {conflict.fields.length === 0 && <Text tone="secondary">{t('sync.conflict.alike')}</Text>}
      <SideBySide>
        {(side) => (
          <Button
            variant="outlined"
            label={t(`sync.conflict.${CHOICES[side].name}`)}
            disabled={pending}
            testID={CHOICES[side].name}
            onPress={() => void choose(side)}
          />
        )}
      </SideBySide>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: SPACE.sm },
  row: { paddingVertical: SPACE.sm, gap: 2 },
  sides: { flexDirection: 'row', gap: SPACE.md },
  side: { flex: 1 },
});
