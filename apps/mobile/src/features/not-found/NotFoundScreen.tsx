import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Screen } from '../../components';
import { openTab } from '../../navigation/navigation-ref';

export function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('navigation.notFound.title')} testID="not-found-screen">
      <EmptyState
        icon="compass-outline"
        title={t('navigation.notFound.heading')}
        message={t('navigation.notFound.message')}
      >
        <Button label={t('navigation.notFound.home')} onPress={() => openTab('Home')} />
      </EmptyState>
    </Screen>
  );
}
