import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, Icon, Text } from '../../components';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { SPACE, useTheme } from '../../theme';

export const ScanCard = memo(function ScanCard(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useAppNavigation();
  const color = colors.primary.onFill;
  return (
    <Card
      testID="scan-tag"
      onPress={() => navigation.navigate('Scan')}
      style={[styles.card, { backgroundColor: colors.hero }]}
    >
      <View style={[styles.circle, { backgroundColor: colors.sheen }]}>
        <Icon name="scan" size={28} color={color} />
      </View>
      <View style={styles.words}>
        <Text variant="title" style={{ color }}>
          {t('navigation.Scan')}
        </Text>
        <Text variant="caption" style={{ color }}>
          {t('home.scanHint')}
        </Text>
      </View>
      <Icon name="chevron-forward" size={24} color={color} />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: SPACE.lg, paddingVertical: SPACE.xl },
  circle: { width: 56, height: 56, borderRadius: 28, alignItems: 'center', justifyContent: 'center' },
  words: { flex: 1 },
});
