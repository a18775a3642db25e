import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { RADIUS, SPACE, TARGET, useTheme } from '../../theme';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { useRevealWhen } from './reveal-error';

export interface FieldProps {
  label: string;
  /** Says so beside the label. */
  optional?: boolean;
  hint?: string;
  error?: string;
  disabled?: boolean;
  /** Goes on the control. The error has it with `-error` added. */
  testID?: string;
}

/** The label above a control, and the hint and error under it. */
export function Field({
  label,
  optional,
  hint,
  error,
  testID,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const ref = useRevealWhen(error !== undefined);
  return (
    <View ref={ref} style={styles.field}>
      <Text variant="label">
        {label}
        {optional && <Text variant="caption" tone="secondary">{` ${t('common.optional')}`}</Text>}
      </Text>
      {children}
      {error !== undefined && (
        <View role="alert" style={styles.error}>
          <Icon name="alert-circle" size={18} tone="fail" />
          <Text variant="label" tone="fail" testID={testID && `${testID}-error`} style={styles.errorText}>
            {error}
          </Text>
        </View>
      )}
      {hint !== undefined && (
        <Text variant="caption" tone="secondary">
          {hint}
        </Text>
      )}
    </View>
  );
}

/** The box that text, date and dropdown fields share. */
export function useControlStyle({ error, disabled }: Pick<FieldProps, 'error' | 'disabled'>): ViewStyle {
  const { colors } = useTheme();
  return {
    minHeight: TARGET,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: error === undefined ? colors.outline : colors.fail.text,
    backgroundColor: disabled ? colors.neutral.tint : colors.card,
  };
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  error: { flexDirection: 'row', gap: SPACE.xs },
  errorText: { flex: 1 },
});
