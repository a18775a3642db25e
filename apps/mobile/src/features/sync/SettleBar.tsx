import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { listConflictIds, settleConflicts, type Settlement } from '@hei/register';
import { Button, ProgressBar, Row, Stack, Text } from '../../components';
import { useCommand } from '../../hooks/useCommand';
import { useAsk, useConfirm } from '../../hooks/useConfirm';
import { showToast } from '../../platform/toast';
import type { ConflictSelection } from './useConflictSelection';

const REFUSALS_NAMED = 5;

/** The footer of a list of conflicts, which settles many in one go. */
export function SettleBar({ selection }: { selection: ConflictSelection }): ReactElement {
  const { t } = useTranslation();
  const [ask, confirm] = [useAsk(), useConfirm()];
  const { run, pending } = useCommand();
  const [done, setDone] = useState<number>();
  const count = selection.ids.size;

  async function settle(status: Settlement): Promise<void> {
    const agreed = await confirm({
      title: t('conflicts.many.title', { count }),
      message: t(`conflicts.many.${status}.message`),
      confirmLabel: t(`conflicts.many.${status}.action`),
    });
    if (!agreed) return;
    const outcome = await run((register, options) =>
      settleConflicts(register, [...selection.ids], status, { ...options, onProgress: setDone }),
    );
    setDone(undefined);
    if (!outcome.ok) return;
    const { settled, refused } = outcome.value;
    selection.set(refused.map(({ id }) => id));
    if (settled > 0) showToast(t('conflicts.settled', { count: settled }));
    if (refused.length === 0) return;
    const lines = refused.slice(0, REFUSALS_NAMED).map(({ label, refusal }) => `${label}: ${refusal.message}`);
    await ask({ title: t('conflicts.many.refused', { count: refused.length }), message: lines.join('\n\n') });
  }

  if (count === 0) {
    return (
      <Button
        variant="outlined"
        icon="checkbox-outline"
        label={t('conflicts.many.selectAll')}
        busy={pending}
        testID="select-all-conflicts"
        onPress={() => void run(async (register) => selection.set(await listConflictIds(register)))}
      />
    );
  }
  return (
    <Stack gap="xs">
      {done !== undefined && <ProgressBar label={t('conflicts.many.progress')} done={done} total={count} />}
      <Row style={styles.spread}>
        <Text variant="strong" testID="selected-conflicts">
          {t('conflicts.many.selected', { number: count.toLocaleString('en') })}
        </Text>
        <Button
          variant="plain"
          label={t('conflicts.many.clear')}
          disabled={pending}
          onPress={() => selection.set([])}
        />
      </Row>
      <Row>
        {(['kept', 'restored'] as const).map((status) => (
          <Button
            key={status}
            needs="settle-conflict"
            label={t(`conflicts.many.${status}.action`)}
            disabled={pending}
            style={styles.half}
            testID={`settle-${status}`}
            onPress={() => void settle(status)}
          />
        ))}
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({ spread: { justifyContent: 'space-between' }, half: { flex: 1 } });
