import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { importTemplateCsv } from '@hei/register';
import type { Problem } from '@hei/shared';
import { Button, Card, ProblemsCallout, SaveCsvButton, Stack, Text } from '../../components';

const NOTES = ['needed', 'optional', 'again'] as const;

export function ImportStart({ problems, onPick }: { problems: Problem[]; onPick(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <ProblemsCallout problems={problems} title={t('importScreen.notRead')} />
      <Card title={t('importScreen.start.title')}>
        <Text>{t('importScreen.start.message')}</Text>
        <Button label={t('importScreen.pick')} icon="document-outline" onPress={onPick} testID="import-pick" />
      </Card>
      <Card title={t('importScreen.start.columns')}>
        {NOTES.map((note) => (
          <Stack key={note} gap="xs">
            <Text variant="strong">{t(`importScreen.start.${note}.title`)}</Text>
            <Text tone="secondary">{t(`importScreen.start.${note}.message`)}</Text>
          </Stack>
        ))}
        <SaveCsvButton
          label={t('importScreen.template')}
          fileName="register-template"
          csv={importTemplateCsv}
          testID="import-template"
        />
      </Card>
    </>
  );
}
