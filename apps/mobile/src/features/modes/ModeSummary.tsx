import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconCircle, Stack, Text } from '../../components';
import type { Mode } from '../../platform/flags';
import { SPACE } from '../../theme';
import { MODE_ICONS } from './mode-icons';

interface Props {
  mode: Mode;
  summary: string;
  /** Goes at the end of the row. */
  children?: ReactNode;
}

export function ModeSummary({ mode, summary, children }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <IconCircle name={MODE_ICONS[mode]} size={48} />
      <Stack gap="xs" style={styles.words}>
        <Text variant="heading">{t(`modes.names.${mode}`)}</Text>
        <Text tone="secondary">{summary}</Text>
      </Stack>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  words: { flex: 1 },
});
