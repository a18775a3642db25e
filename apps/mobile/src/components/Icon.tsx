import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme, type Tone } from '../theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone;
}

/** Decoration only: the words beside it carry the meaning. */
export function Icon({ name, size = 20, tone = 'neutral', color }: Props & { color?: string }): ReactElement {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={color ?? colors[tone].text} />;
}

export function IconCircle({ name, size = 40, tone = 'primary' }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.circle, { width: size, height: size, backgroundColor: colors[tone].tint }]}>
      <Icon name={name} size={size / 2} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({ circle: { borderRadius: 999, alignItems: 'center', justifyContent: 'center' } });
