import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE, useTheme, type Tone } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  label: string;
  tone?: Tone;
  icon?: IconName;
  /** Filled with its tone, for what must stand out from the other badges. */
  solid?: boolean;
  testID?: string;
}

export function Badge({ label, tone = 'neutral', icon, solid, testID }: Props): ReactElement {
  const { fill, onFill, tint, text } = useTheme().colors[tone];
  const color = solid ? onFill : text;
  return (
    <View style={[styles.badge, { backgroundColor: solid ? fill : tint }]}>
      {icon && <Icon name={icon} size={13} color={color} />}
      <Text variant="badge" testID={testID} style={[styles.label, { color }]}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: SPACE.xs,
    maxWidth: '100%',
    paddingHorizontal: SPACE.sm,
    paddingVertical: 3,
    borderRadius: RADIUS.chip,
  },
  label: { flexShrink: 1 },
});
