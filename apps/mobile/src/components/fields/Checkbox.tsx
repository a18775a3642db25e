import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../theme';
import { Icon } from '../Icon';
import { Tappable } from '../Tappable';
import { Text } from '../Text';

interface Props {
  label: string;
  value: boolean;
  onChange(value: boolean): void;
  testID?: string;
}

export function Checkbox({ label, value, onChange, testID }: Props): ReactElement {
  return (
    <Tappable role="checkbox" aria-checked={value} testID={testID} style={styles.row} onPress={() => onChange(!value)}>
      <Icon name={value ? 'checkbox' : 'square-outline'} size={24} tone={value ? 'primary' : 'neutral'} />
      <Text style={styles.label}>{label}</Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  label: { flex: 1 },
});
