import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { t } from '@hei/shared';
import { RADIUS, SPACE, useTheme } from '../../theme';
import { Button, IconButton } from '../Button';
import { Row } from '../Layout';
import { Text } from '../Text';
import type { MatchingSelection } from '../table/useMatchingSelection';

interface Props {
  selection: MatchingSelection;
}

function Count({ selection }: Props): ReactElement {
  return (
    <Text variant="strong" aria-live="polite" testID="selected-count">
      {t('equipmentList.selection.count', { count: selection.ids.size })}
    </Text>
  );
}

/** Above a list whose only job is to choose items. */
export function PickerBar({ selection }: Props): ReactElement {
  return (
    <Row>
      {(['all', 'none'] as const).map((which) => (
        <Button
          key={which}
          variant="outlined"
          label={t(`equipmentList.selection.${which}`)}
          testID={`select-${which}`}
          onPress={() => selection.setAll(which === 'all')}
        />
      ))}
      <Count selection={selection} />
    </Row>
  );
}

/** Under a list while items are selected, with what can be done to them. There it moves no row as it appears. */
export function SelectionBar({
  selection,
  onEnd,
  children,
}: Props & { onEnd(): void; children: ReactNode }): ReactElement {
  const { colors } = useTheme();
  return (
    <Row
      testID="selection-bar"
      style={[styles.bar, { backgroundColor: colors.card, borderColor: colors.primary.text }]}
    >
      <Row gap="xs">
        <IconButton icon="close" label={t('equipmentList.selection.end')} testID="select-none" onPress={onEnd} />
        <Count selection={selection} />
        {selection.all.checked !== true && (
          <Button
            variant="plain"
            label={t('equipmentList.selection.all')}
            testID="select-all"
            onPress={() => selection.setAll(true)}
          />
        )}
      </Row>
      {selection.ids.size > 0 && <Row style={styles.actions}>{children}</Row>}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { padding: SPACE.sm, marginTop: -SPACE.sm, marginBottom: SPACE.sm, borderWidth: 1, borderRadius: RADIUS.card },
  actions: { flexGrow: 1, justifyContent: 'flex-end' },
});
