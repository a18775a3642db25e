import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Problem } from '@hei/shared';
import { RADIUS, SPACE, useTheme, type Tone } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const ICONS: Record<Tone, IconName> = {
  neutral: 'information-circle',
  primary: 'information-circle',
  pass: 'checkmark-circle',
  warning: 'warning',
  fail: 'alert-circle',
};

interface Props {
  tone?: Tone;
  title?: string;
  message?: string;
  /** Has a screen reader speak it as it appears. */
  alert?: boolean;
  /** Goes under the message: a button, say. */
  children?: ReactNode;
  testID?: string;
}

export function Callout({ tone = 'primary', title, message, alert, children, testID }: Props): ReactElement {
  const { tint, text } = useTheme().colors[tone];
  return (
    <View
      role={alert ? 'alert' : undefined}
      testID={testID}
      style={[styles.callout, { backgroundColor: tint, borderLeftColor: text }]}
    >
      <Icon name={ICONS[tone]} tone={tone} />
      <View style={styles.body}>
        {title !== undefined && (
          <Text variant="strong" tone={tone}>
            {title}
          </Text>
        )}
        {message !== undefined && <Text>{message}</Text>}
        {children}
      </View>
    </View>
  );
}

/** Why a save changed nothing. With no problems it draws nothing. */
export function ProblemsCallout({
  problems,
  title,
}: {
  problems: readonly Problem[];
  title?: string;
}): ReactElement | null {
  const { t } = useTranslation();
  if (problems.length === 0) return null;
  const message = [...new Set(problems.map((problem) => problem.message))].join('\n');
  return <Callout alert tone="fail" title={title ?? t('common.notSaved')} message={message} testID="problems" />;
}

const styles = StyleSheet.create({
  callout: { flexDirection: 'row', gap: SPACE.sm, padding: SPACE.md, borderRadius: RADIUS.control, borderLeftWidth: 4 },
  body: { flex: 1, gap: 6 },
});
