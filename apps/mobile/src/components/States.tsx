import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { MAX_WIDTH, SPACE, useTheme, type Tone } from '../theme';
import { Button } from './Button';
import { IconCircle, type IconName } from './Icon';
import { Row } from './Layout';
import { Heading, Text } from './Text';

interface EmptyProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  /** Buttons for what to do next. */
  children?: ReactNode;
  testID?: string;
}

export function EmptyState({ icon, tone, title, message, children, testID = 'empty-state' }: EmptyProps): ReactElement {
  return (
    <View style={styles.state} testID={testID}>
      <IconCircle name={icon} tone={tone} size={64} />
      <Heading centred>{title}</Heading>
      {message !== undefined && (
        <Text centred tone="secondary">
          {message}
        </Text>
      )}
      {children && <Row style={styles.actions}>{children}</Row>}
    </View>
  );
}

export function LoadingState({ message }: { message?: string }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={styles.state} testID="loading-state">
      <ActivityIndicator size="large" color={colors.primary.text} aria-label={message ?? t('common.loading')} />
      {message !== undefined && (
        <Text centred tone="secondary">
          {message}
        </Text>
      )}
    </View>
  );
}

export interface Loadable<Data> {
  data: Data | undefined;
  error: Error | null;
  refetch(): unknown;
}

/** What stands in for a query that has no data to show. */
export function QueryFallback({ query }: { query: Loadable<unknown> }): ReactElement {
  const { t } = useTranslation();
  if (!query.error) return <LoadingState />;
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="fail"
      title={t('common.loadFailed')}
      message={query.error.message}
      testID="error-state"
    >
      <Button variant="outlined" icon="refresh" label={t('common.retry')} onPress={() => query.refetch()} />
    </EmptyState>
  );
}

/** A refresh that fails is shown above the earlier data, which stays, since a form may be built on it. */
export function QueryView<Data>({
  query,
  children,
}: {
  query: Loadable<Data>;
  children(data: Data): ReactNode;
}): ReactElement {
  return (
    <>
      {(query.data === undefined || query.error) && <QueryFallback query={query} />}
      {query.data !== undefined && children(query.data)}
    </>
  );
}

const styles = StyleSheet.create({
  state: {
    alignSelf: 'center',
    alignItems: 'center',
    width: '100%',
    maxWidth: MAX_WIDTH.card,
    gap: SPACE.sm,
    paddingVertical: SPACE.xl,
  },
  actions: { justifyContent: 'center', marginTop: SPACE.sm, maxWidth: '100%' },
});
