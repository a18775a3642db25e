import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ApiError } from '@hei/shared';
import { Callout, Text } from '../../components';

/** Why a sign-in failed. A refused person also sees what their administrator needs, as one block to copy. */
export function SignInError({ error, title }: { error: Error; title?: string }): ReactElement {
  const { t } = useTranslation();
  const account = error instanceof ApiError ? error.details.account : undefined;
  return (
    <Callout alert tone="fail" title={title ?? t('login.failed')} message={error.message} testID="sign-in-error">
      {error instanceof ApiError && error.code === 'network' && <Text>{t('login.checkAddress')}</Text>}
      {account && (
        <>
          <Text variant="strong">{t('login.sendToAdministrator')}</Text>
          <Text selectable variant="caption" testID="refused-account">
            {t('login.account', account)}
          </Text>
        </>
      )}
    </Callout>
  );
}
