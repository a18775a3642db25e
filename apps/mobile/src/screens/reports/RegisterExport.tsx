import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { countEquipment, registerTable } from '@hei/register';
import { Button, Card, QueryView, SaveTableButtons, Text } from '../../components';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useRegisterQuery } from '../../hooks/useRegisterQuery';
import { useToday } from '../../hooks/useToday';

export function RegisterExport(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const today = useToday();
  const query = useRegisterQuery(countEquipment, {});
  return (
    <ScrollView>
      <QueryView query={query}>
        {(count) => (
          <Card title={t('reports.register.title', { count })}>
            <Text>{t('reports.register.message')}</Text>
            <Text tone="secondary">{t('reports.register.notBackup')}</Text>
            <SaveTableButtons
              variant="filled"

              fileName={`register-${today}`}
              table={registerTable}
              disabled={count === 0}
              testID="report-export"
            />
            <Button
              variant="outlined"
              label={t('importScreen.title')}
              needs="import"
              onPress={() => navigation.navigate('Import')}
            />
          </Card>
        )}
      </QueryView>
    </ScrollView>
  );
}
