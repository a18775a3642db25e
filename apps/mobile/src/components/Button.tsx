import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import type { Action } from '@hei/shared';
import { useRefusedPress } from '../hooks/useCan';
import { RADIUS, SPACE, TARGET, useTheme, type Tone } from '../theme';
import { Icon, type IconName } from './Icon';
import { Tappable, type TappableProps } from './Tappable';
import { Text } from './Text';

interface Props extends Omit<TappableProps, 'children'> {
  label: string;
  /** `pill` is the add button beside a list's title. */
  variant?: 'filled' | 'outlined' | 'plain' | 'pill';
  tone?: Tone;
  icon?: IconName;
  /** Shows a spinner and ignores taps, but keeps the keyboard's focus. */
  busy?: boolean;
  /** For a person who may not take this action, the button shows a lock, and a tap says who can. */
  needs?: Action;
}

export function Button({
  label,
  variant = 'filled',
  tone = 'primary',
  icon: givenIcon,
  busy,
  needs,
  style,
  onPress,
  ...props
}: Props): ReactElement {
  const { colors } = useTheme();
  const refuse = useRefusedPress(needs);
  const icon = refuse ? 'lock-closed-outline' : givenIcon;
  const { fill, onFill, text } = colors[refuse ? 'neutral' : tone];
  const isFilled = variant === 'filled' || variant === 'pill';
  const color = isFilled ? onFill : text;
  return (
    <Tappable
      {...props}
      aria-busy={busy}
      onPress={() => !busy && (refuse ?? onPress)()}
      style={[
        styles.button,
        isFilled && { backgroundColor: fill },
        variant === 'outlined' && { borderWidth: 1, borderColor: text, backgroundColor: colors.card },
        variant === 'pill' && styles.pill,
        style,
      ]}
    >
      {busy ? <ActivityIndicator aria-hidden color={color} /> : icon && <Icon name={icon} color={color} />}
      <Text variant="strong" centred style={[styles.label, { color }]}>
        {label}
      </Text>
    </Tappable>
  );
}

/** Its label is spoken, not shown. */
export function IconButton({
  icon,
  label,
  tone = 'primary',
  needs,
  style,
  onPress,
  ...props
}: Omit<Props, 'variant' | 'busy'> & { icon: IconName }): ReactElement {
  const refuse = useRefusedPress(needs);
  return (
    <Tappable {...props} onPress={refuse ?? onPress} aria-label={label} style={[styles.iconButton, style]}>
      <Icon name={icon} size={24} tone={refuse ? 'neutral' : tone} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    maxWidth: '100%',
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.control,
  },
  pill: { borderRadius: TARGET / 2, gap: SPACE.xs },
  label: { flexShrink: 1 },
  iconButton: { alignItems: 'center', justifyContent: 'center', borderRadius: TARGET / 2 },
});
