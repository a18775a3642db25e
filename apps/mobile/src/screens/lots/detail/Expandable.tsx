import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Stack, Tappable, Text } from '../../../components';
import { SPACE } from '../../../theme';

interface Props {
  title: string;
  subtitle: string;
  badge?: ReactNode;
  /** Not drawn, and so not read from the register, until it is opened. */
  children: ReactNode;
  testID?: string;
}

export function Expandable({ title, subtitle, badge, children, testID }: Props): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View testID={testID}>
      <Tappable aria-expanded={isOpen} style={styles.summary} onPress={() => setIsOpen(!isOpen)}>
        <Stack gap="xs" style={styles.words}>
          <Text variant="strong">{title}</Text>
          <Text variant="caption" tone="secondary">
            {subtitle}
          </Text>
        </Stack>
        <View>{badge}</View>
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} />
      </Tappable>
      {isOpen && <View style={styles.details}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, paddingVertical: SPACE.md },
  words: { flex: 1 },
  details: { paddingLeft: SPACE.lg },
});
