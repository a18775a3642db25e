import type { ReactElement, Ref } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import { acceptTap } from '../platform/double-tap';
import { TARGET } from '../theme';

export interface TappableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress(): void;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
}

/** react-native-web answers the space bar for buttons only. */
function spaceBarProps({ role, onPress, disabled }: TappableProps): object | undefined {
  if (Platform.OS !== 'web' || disabled || (role !== 'radio' && role !== 'checkbox')) return undefined;
  return {
    onKeyDown(event: KeyboardEvent) {
      if (event.key !== ' ') return;
      event.preventDefault();
      onPress();
    },
  };
}

/** The base of every control: large enough for a glove, and it shows that it was pressed. */
export function Tappable(props: TappableProps): ReactElement {
  const { style, onPress, ...rest } = props;
  return (
    <Pressable
      role="button"
      {...rest}
      {...spaceBarProps(props)}
      onPress={(event) => acceptTap(event) && onPress()}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, props.disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TARGET, minWidth: TARGET },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.5 },
});
