import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { scalable, SPACE } from '../theme';
import { Text } from './Text';

interface Props {
  label: string;
  value?: string | number;
  /** In place of `value`, for a badge. */
  children?: ReactNode;
  /** Goes on the value. */
  testID?: string;
}

export function FactRow({ label, value, children, testID }: Props): ReactElement {
  const { t } = useTranslation();
  const isBlank = value === undefined || value === '';
  return (
    <View style={styles.row}>
      <Text tone="secondary" style={styles.label}>
        {label}
      </Text>
      <View style={styles.value} testID={testID}>
        {children ?? (
          <Text selectable tone={isBlank ? 'secondary' : undefined}>
            {isBlank ? t('common.notRecorded') : value}
          </Text>
        )}
      </View>
    </View>
  );
}

// The widths grow with the text, so that at a large size the value drops under its label.
const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.md, paddingVertical: 10 },
  label: { flexGrow: 1, flexBasis: scalable(120) },
  value: { flexGrow: 2, flexShrink: 1, flexBasis: scalable(150) },
});
