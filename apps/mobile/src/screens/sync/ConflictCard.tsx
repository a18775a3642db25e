import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { keepCurrent, restoreOther, type ConflictSummary } from '@hei/register';
import { formatInstant } from '@hei/shared';
import { Button, Card, Columns, Divided, FactRow, Text } from '../../components';
import { useCommand } from '../../hooks/useCommand';
import { showToast } from '../../platform/toast';
import { RADIUS, SPACE, useTheme } from '../../theme';

interface VersionProps {
  conflict: ConflictSummary;
  side: 'current' | 'other';
  children: ReactNode;
}

function Version({ conflict, side, children }: VersionProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { by, at } = conflict[side];
  return (
    <View style={[styles.version, { borderColor: colors.border }]} testID={`conflict-${side}`}>
      <Text variant="strong">{t(`sync.conflict.${side}`)}</Text>
      <Text variant="caption" tone="secondary">
        {t('sync.byAt', { by, at: formatInstant(at) })}
      </Text>
      <View style={styles.fields}>
        <Divided>
          {conflict.fields.map((field) => (
            <FactRow key={field.field} label={field.label} value={field[side]} />
          ))}
        </Divided>
      </View>
      {children}
    </View>
  );
}

export function ConflictCard({ conflict }: { conflict: ConflictSummary }): ReactElement {
  const { t } = useTranslation();
  const { run, pending } = useCommand();

  async function settle(command: typeof keepCurrent): Promise<void> {
    const { ok } = await run((register, options) => command(register, conflict.id, options));
    if (ok) showToast(t('sync.conflict.settled'));
  }

  return (
    <Card title={conflict.label} testID="conflict">
      {conflict.fields.length === 0 && <Text tone="secondary">{t('sync.conflict.alike')}</Text>}
      <Columns minWidth={280}>
        <Version conflict={conflict} side="current">
          <Button
            variant="outlined"
            label={t('sync.conflict.keep')}
            disabled={pending}
            testID="keep"
            onPress={() => void settle(keepCurrent)}
          />
        </Version>
        <Version conflict={conflict} side="other">
          <Button
            variant="outlined"
            label={t('sync.conflict.restore')}
            disabled={pending}
            testID="restore"
            onPress={() => void settle(restoreOther)}
          />
        </Version>
      </Columns>
    </Card>
  );
}

const styles = StyleSheet.create({
  version: { flexGrow: 1, padding: SPACE.md, borderWidth: 1, borderRadius: RADIUS.control },
  fields: { flexGrow: 1, paddingVertical: SPACE.xs },
});
