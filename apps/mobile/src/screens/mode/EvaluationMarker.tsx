import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from '../../components';
import { useMode } from '../../hooks/useMode';
import { SPACE, useTheme } from '../../theme';
import { MODE_ICONS } from '../../features/modes/mode-icons';

export function EvaluationMarker(): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (useMode().mode !== 'evaluation') return null;
  return (
    <View role="banner" testID="evaluation-marker" style={[styles.strip, { backgroundColor: colors.warning.tint }]}>
      <Icon name={MODE_ICONS.evaluation} size={16} tone="warning" />
      <Text variant="label" tone="warning" style={styles.words}>
        {t('modes.evaluationMarker')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.xs,
  },
  words: { flexShrink: 1 },
});
