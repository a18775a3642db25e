import DateTimePicker from '@react-native-community/datetimepicker';
import { useCallback, useLayoutEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { formatDay, localDay, type Day } from '@hei/shared';
import { SPACE } from '../../theme';
import { Button, IconButton } from '../Button';
import { Icon } from '../Icon';
import { Tappable } from '../Tappable';
import { Text } from '../Text';
import type { DateFieldProps } from './date-field.types';
import { Field, useControlStyle } from './Field';

// Noon is on the same local day whatever the clocks did that night.
const localNoon = (day: Day): Date => new Date(`${day}T12:00:00`);

export function DateField({ value, onChange, max, ...field }: DateFieldProps): ReactElement {
  const { t } = useTranslation();
  const box = useControlStyle(field);
  const [isOpen, setIsOpen] = useState(false);
  const shown = value ? formatDay(value) : t('common.chooseDate');
  const day = value ?? localDay(Date.now());

  // Given a new handler, Android's open picker goes back to the stored day and drops the one being chosen.
  const latestOnChange = useRef(onChange);
  useLayoutEffect(() => void (latestOnChange.current = onChange));
  const close = useCallback(() => setIsOpen(false), []);
  const pick = useCallback((_event: unknown, date: Date) => {
    // Android's picker is a dialog that has closed. The iOS calendar also reports each change of month or year.
    if (Platform.OS === 'android') setIsOpen(false);
    latestOnChange.current(localDay(date));
  }, []);

  function clear(): void {
    close();
    onChange(undefined);
  }

  return (
    <Field {...field}>
      <View style={styles.row}>
        <Tappable
          aria-label={`${field.label}: ${shown}`}
          aria-expanded={isOpen}
          disabled={field.disabled}
          testID={field.testID}
          onPress={() => setIsOpen(!isOpen)}
          style={[box, styles.row, styles.fill]}
        >
          <Text tone={value ? undefined : 'secondary'} style={styles.fill}>
            {shown}
          </Text>
          <Icon name="calendar-outline" />
        </Tappable>
        {value && field.optional && !field.disabled && (
          <IconButton
            icon="close-circle"
            tone="neutral"
            label={t('common.clearField', { field: field.label })}
            onPress={clear}
          />
        )}
      </View>
      {isOpen && (
        <DateTimePicker
          mode="date"
          display={Platform.OS === 'ios' ? 'inline' : 'default'}
          value={localNoon(day)}
          maximumDate={max ? localNoon(max) : undefined}
          onValueChange={pick}
          onDismiss={close}
          testID="date-picker"
        />
      )}
      {/* The iOS calendar opens with today marked, and does not report a tap on the marked day. */}
      {isOpen && !value && Platform.OS === 'ios' && (
        <Button variant="outlined" label={t('common.chooseToday')} onPress={() => onChange(day)} />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  fill: { flex: 1 },
});
