import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useCovered } from '../../hooks/useCovered';
import { SPACE, TARGET, useTheme } from '../../theme';
import { Icon } from '../Icon';
import { Tappable } from '../Tappable';
import { Text } from '../Text';
import type { Option } from './Choices';
import { Field, useControlStyle, type FieldProps } from './Field';
import { OptionMenu } from './OptionMenu';

interface Choosing<Value> extends Pick<FieldProps, 'label' | 'disabled' | 'testID'> {
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange(value: Value | undefined): void;
}

interface ControlProps<Value> extends Choosing<Value> {
  /** Heads the list, as the way to choose nothing. */
  noneLabel: string | undefined;
  /** What the control shows when nothing is chosen and there is no `noneLabel`. */
  prompt?: string;
  style: StyleProp<ViewStyle>;
  children(chosenLabel: string | undefined): ReactNode;
}

function Control<Value>({
  label,
  options,
  value,
  onChange,
  noneLabel,
  prompt,
  disabled,
  testID,
  style,
  children,
}: ControlProps<Value>): ReactElement {
  const isCovered = useCovered();
  const control = useRef<View>(null);
  const [isOpen, setIsOpen] = useState(false);
  const [anchor, setAnchor] = useState({ x: 0, y: 0 });
  const chosenLabel = options.find((option) => option.value === value)?.label;
  const all = noneLabel === undefined ? options : [{ value: undefined, label: noneLabel }, ...options];

  function open(): void {
    Keyboard.dismiss();
    control.current?.measureInWindow((x, y) => setAnchor({ x, y }));
    setIsOpen(true);
  }

  return (
    <View style={styles.anchor}>
      {isOpen && !isCovered && (
        <OptionMenu<Value | undefined>
          label={label}
          options={all}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
          anchor={anchor}
        />
      )}
      <Tappable
        ref={control}
        aria-label={[label, chosenLabel ?? noneLabel ?? prompt].filter(Boolean).join(': ')}
        aria-expanded={isOpen}
        disabled={disabled}
        testID={testID}
        onPress={open}
        style={[styles.control, style]}
      >
        {children(chosenLabel)}
        <Icon name="chevron-down" size={16} />
      </Tappable>
    </View>
  );
}

/** An `optional` one can be cleared, by choosing `noneLabel`. */
export function DropdownField<Value>({
  noneLabel,
  ...props
}: FieldProps & Choosing<Value> & { noneLabel?: string }): ReactElement {
  const { t } = useTranslation();
  const box = useControlStyle(props);
  const none = noneLabel ?? (props.optional ? t('common.notRecorded') : undefined);
  return (
    <Field {...props}>
      <Control {...props} noneLabel={none} prompt={t('common.choose')} style={box}>
        {(chosenLabel) => (
          <Text tone={chosenLabel === undefined ? 'secondary' : undefined} style={styles.value}>
            {chosenLabel ?? none ?? t('common.choose')}
          </Text>
        )}
      </Control>
    </Field>
  );
}

/** A chip that narrows a list. It shows its label until something is chosen. */
export function FilterChip<Value>(props: Choosing<Value>): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isSet = props.value !== undefined;
  const look = isSet
    ? { backgroundColor: colors.primary.tint, borderColor: colors.primary.text }
    : { backgroundColor: colors.card, borderColor: colors.border };
  return (
    <Control {...props} noneLabel={t('common.any')} style={[styles.chip, look]}>
      {(chosenLabel) => (
        <Text variant="label" tone={isSet ? 'primary' : undefined} style={styles.chipLabel}>
          {chosenLabel ?? props.label}
        </Text>
      )}
    </Control>
  );
}

/** A filter that is set elsewhere. A tap takes it off. */
export function RemovableChip({ label, onRemove }: { label: string; onRemove(): void }): ReactElement {
  const { t } = useTranslation();
  const { tint, text } = useTheme().colors.primary;
  return (
    <Tappable
      aria-label={t('equipmentList.filters.remove', { filter: label })}
      onPress={onRemove}
      style={[styles.anchor, styles.control, styles.chip, { backgroundColor: tint, borderColor: text }]}
    >
      <Text variant="label" tone="primary" style={styles.chipLabel}>
        {label}
      </Text>
      <Icon name="close" size={16} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  anchor: { maxWidth: '100%' },
  control: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs, paddingVertical: SPACE.sm },
  value: { flex: 1 },
  chip: { paddingLeft: SPACE.md, paddingRight: SPACE.sm, borderWidth: 1, borderRadius: TARGET / 2 },
  chipLabel: { flexShrink: 1 },
});
