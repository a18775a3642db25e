import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LoadingState } from '../../components';

export function BusyScreen({ message }: { message?: string }): ReactElement {
  return (
    <View role="main" style={styles.page}>
      <LoadingState message={message} />
    </View>
  );
}

const styles = StyleSheet.create({ page: { flex: 1, justifyContent: 'center' } });
