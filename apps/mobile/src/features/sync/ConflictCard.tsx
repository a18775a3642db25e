import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { keepCurrent, restoreOther, type ConflictSummary } from '@hei/register';
import { formatInstant } from '@hei/shared';
import { Button, Callout, Card, Divided, Heading, IconButton, Text } from '../../components';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCommand } from '../../hooks/useCommand';
import { showToast } from '../../platform/toast';
import { SPACE } from '../../theme';
import type { ConflictSelection } from './useConflictSelection';

const SIDES = ['current', 'other'] as const;
const CHOICES = {
  current: { name: 'keep', command: keepCurrent },
  other: { name: 'restore', command: restoreOther },
} as const;

type Side = (typeof SIDES)[number];

interface Props {
  conflict: ConflictSummary;
  /** Given in a list, where many can be settled at once. */
  selection?: ConflictSelection;
}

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

function SelectBox({ conflict: { id, label }, selection }: Required<Props>): ReactElement {
  const { t } = useTranslation();
  const selected = selection.ids.has(id);
  return (
    <IconButton
      role="checkbox"
      aria-checked={selected}
      icon={selected ? 'checkbox' : 'square-outline'}
      tone={selected ? 'primary' : 'neutral'}
      label={t('conflicts.select', { label })}
      testID="select-conflict"
      onPress={() => selection.mark(id, !selected)}
    />
  );
}

function Title({ conflict, selection }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { entity, entityId, label } = conflict;
  return (
    <View style={[styles.title, selection && styles.titleWithButtons]}>
      {selection && <SelectBox conflict={conflict} selection={selection} />}
      <View style={styles.side}>
        <Heading>{label}</Heading>
      </View>
      {selection && entity === 'equipment' && (
        <IconButton
          icon="chevron-forward"
          label={t('conflicts.open', { label })}
          testID="open-record"
          onPress={() => navigation.navigate('EquipmentDetail', { equipmentId: entityId })}
        />
      )}
    </View>
  );
}

export function ConflictCard({ conflict, selection }: Props): ReactElement {
  const { t } = useTranslation();
  const { run, pending } = useCommand();
  const { id, fields, deletedIn, work, moreWork } = conflict;

  async function choose(side: Side): Promise<void> {
    const { ok } = await run((register, options) => CHOICES[side].command(register, id, options));
    if (!ok) return;
    selection?.mark(id, false);
    showToast(t('conflicts.settled', { count: 1 }));
  }

  // "Keep" under a deletion could be read either way, so there each side says what becomes of the record.
  function wordingOf(side: Side): { heading: string; action: string } {
    if (!deletedIn) return { heading: t(`conflicts.${side}`), action: t(`conflicts.${CHOICES[side].name}`) };
    return deletedIn === side
      ? { heading: t('conflicts.deletion.deleted'), action: t('conflicts.deletion.delete') }
      : { heading: t('conflicts.deletion.inUse'), action: t('conflicts.deletion.keep') };
  }

  return (
    <Card testID="conflict" style={styles.card}>
      <Title conflict={conflict} selection={selection} />
      <Divided>
        <SideBySide>
          {(side) => (
            <>
              <Text variant="strong">{wordingOf(side).heading}</Text>
              <Text variant="caption" tone="secondary">
                {`${conflict[side].by}\n${formatInstant(conflict[side].at)}`}
              </Text>
            </>
          )}
        </SideBySide>
        {fields
          .filter(({ field }) => field !== 'deleted')
          .map((field) => (
            <SideBySide key={field.field} label={field.label}>
              {(side) => <Text selectable>{field[side]}</Text>}
            </SideBySide>
          ))}
      </Divided>
      {fields.length === 0 && <Text tone="secondary">{t('conflicts.alike')}</Text>}
      {work.length > 0 && (
        <Callout tone="warning" title={t('conflicts.unknownWork')} message={work.join('\n')} testID="unknown-work">
          {moreWork > 0 && <Text>{t('conflicts.moreWork', { count: moreWork })}</Text>}
        </Callout>
      )}
      <SideBySide>
        {(side) => (
          <Button
            variant="outlined"
            needs="settle-conflict"
            tone={deletedIn === side ? 'fail' : 'primary'}
            label={wordingOf(side).action}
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
  title: { flexDirection: 'row', alignItems: 'center' },
  titleWithButtons: { marginHorizontal: -SPACE.md, marginTop: -SPACE.md },
  row: { paddingVertical: SPACE.sm, gap: 2 },
  sides: { flexDirection: 'row', gap: SPACE.md },
  side: { flex: 1 },
});
