import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { RADIUS, scalable, SPACE, useTheme, type Tone } from '../../theme';
import { Icon } from '../Icon';
import { Tappable } from '../Tappable';
import { Text } from '../Text';
import { ARROWS_CHOOSE } from './arrow-keys';
import { Field, type FieldProps } from './Field';

export interface Option<Value> {
  value: Value;
  label: string;
  /** Its fill once chosen. */
  tone?: Tone;
}

interface GroupProps<Value> extends Pick<FieldProps, 'label' | 'error' | 'disabled' | 'testID'> {
  options: readonly Option<Value>[];
  /** The buttons share a line equally, and wrap once each would be narrower than this. */
  minWidth?: number;
}

interface ButtonsProps<Value> extends GroupProps<Value> {
  multiple?: boolean;
  isChosen(value: Value): boolean;
  onPress(value: Value): void;
}

function Buttons<Value>({
  label,
  options,
  minWidth,
  error,
  disabled,
  testID,
  multiple,
  isChosen,
  onPress,
}: ButtonsProps<Value>): ReactElement {
  const { colors } = useTheme();
  const edge = error === undefined ? colors.outline : colors.fail.text;
  const longest = Math.max(...options.map((option) => option.label.length));
  const flexBasis = scalable(minWidth ?? Math.min(140, Math.max(48, 20 + longest * 8)));
  // In a browser, Tab stops once in a radio group.
  const isOneStop = !multiple && Platform.OS === 'web';
  const stop = options.find((option) => isChosen(option.value)) ?? options[0];
  return (
    <View
      role={multiple ? 'group' : 'radiogroup'}
      aria-label={label}
      testID={testID}
      style={styles.group}
      {...ARROWS_CHOOSE}
    >
      {options.map((option) => {
        const chosen = isChosen(option.value);
        const { fill, onFill } = colors[option.tone ?? 'primary'];
        const color = chosen ? onFill : colors.text;
        return (
          <Tappable
            key={String(option.value)}
            role={multiple ? 'checkbox' : 'radio'}
            aria-checked={chosen}
            aria-label={option.label}
            disabled={disabled}
            tabIndex={isOneStop && option !== stop ? -1 : undefined}
            testID={testID && `${testID}-${String(option.value)}`}
            onPress={() => onPress(option.value)}
            style={[
              styles.option,
              multiple && styles.tickable,
              { flexBasis, backgroundColor: chosen ? fill : colors.card, borderColor: chosen ? fill : edge },
            ]}
          >
            {multiple && <Icon name={chosen ? 'checkbox' : 'square-outline'} color={color} />}
            <Text variant={chosen ? 'strong' : 'body'} centred={!multiple} style={[styles.label, { color }]}>
              {option.label}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}

interface ChoicesProps<Value> extends GroupProps<Value> {
  value: Value | undefined;
  onChange(value: Value): void;
}

/** Outlined buttons, of which the chosen one fills. The label is only spoken. Each has the testID `<testID>-<value>`. */
export function Choices<Value>({ value, onChange, ...group }: ChoicesProps<Value>): ReactElement {
  return <Buttons {...group} isChosen={(option) => option === value} onPress={onChange} />;
}

export function ChoiceField<Value>(props: FieldProps & ChoicesProps<Value>): ReactElement {
  return (
    <Field {...props}>
      <Choices {...props} />
    </Field>
  );
}

interface MultiProps<Value> extends FieldProps, GroupProps<Value> {
  value: readonly Value[];
  /** In the order of the options. */
  onChange(values: Value[]): void;
}

export function MultiChoiceField<Value>({ value, onChange, ...field }: MultiProps<Value>): ReactElement {
  const all = field.options.map((option) => option.value);
  const toggle = (toggled: Value): void => onChange(all.filter((each) => value.includes(each) !== (each === toggled)));
  return (
    <Field {...field}>
      <Buttons {...field} multiple isChosen={(option) => value.includes(option)} onPress={toggle} />
    </Field>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  option: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    padding: SPACE.xs,
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
  tickable: { justifyContent: 'flex-start', paddingHorizontal: SPACE.md },
  label: { flexShrink: 1 },
});
