import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { MAX_WIDTH, SPACE, useTheme, type Tone } from '../theme';
import { Card } from './Card';
import { IconCircle, type IconName } from './Icon';
import { KeyboardSafe } from './KeyboardSafe';
import { Heading, Text } from './Text';

interface Props {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  children?: ReactNode;
  testID?: string;
}

/** A whole page outside the navigator, with a heading over a centred column of cards. */
export function CentredPage({ title, subtitle, icon, tone, children, testID }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <KeyboardSafe role="main" testID={testID} style={{ backgroundColor: colors.page }}>
      <SafeAreaView style={styles.fill}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.page}>
          <View style={styles.column}>
            <View style={styles.heading}>
              {icon && <IconCircle name={icon} tone={tone} size={64} />}
              <Heading level={1} centred>
                {title}
              </Heading>
              {subtitle !== undefined && (
                <Text centred tone="secondary">
                  {subtitle}
                </Text>
              )}
            </View>
            {children}
          </View>
        </ScrollView>
      </SafeAreaView>
    </KeyboardSafe>
  );
}

/** A `CentredPage` whose content is one card. */
export function CentredCard({ children, ...page }: Props): ReactElement {
  return (
    <CentredPage {...page}>
      <Card style={styles.card}>{children}</Card>
    </CentredPage>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  page: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACE.lg },
  column: { width: '100%', maxWidth: MAX_WIDTH.card, gap: SPACE.md },
  heading: { alignItems: 'center', gap: SPACE.sm, marginBottom: SPACE.md },
  card: { padding: SPACE.xl, gap: SPACE.lg },
});
