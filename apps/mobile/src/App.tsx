import type { ReactElement } from 'react';
import { Text } from 'react-native';
import { t } from '@hei/shared';

export function App(): ReactElement {
  return <Text>{t('common.appName')}</Text>;
}
