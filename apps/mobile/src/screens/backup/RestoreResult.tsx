import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { RestoredBackup } from '@hei/register';
import { Button, Callout, Text } from '../../components';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { openTab } from '../../navigation/navigation-ref';

const COUNTS = ['restored', 'known', 'disputed', 'missingPhotos'] as const;

export function RestoreResult({ result, isShared }: { result: RestoredBackup; isShared: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const hasNews = result.restored + result.disputed > 0;
  const isUploading = isShared && hasNews;
  return (
    <>
      <Callout
        alert
        tone={result.missingPhotos > 0 ? 'warning' : 'pass'}
        title={t(hasNews ? 'backup.restore.done' : 'backup.restore.nothingNew')}
        testID="restore-result"
      >
        {COUNTS.filter((name) => result[name] > 0).map((name) => (
          <Text key={name}>{t(`backup.restore.${name}`, { count: result[name] })}</Text>
        ))}
        {isUploading && <Text>{t('backup.restore.uploading')}</Text>}
      </Callout>
      <Button
        label={t(isUploading ? 'backup.restore.seeSync' : 'backup.restore.seeHome')}
        testID="restore-next"
        onPress={() => (isUploading ? navigation.navigate('Sync') : openTab('Home'))}
      />
    </>
  );
}
