import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EquipmentBrowser, Screen } from '../../components';
import { useAppNavigation } from '../../hooks/useAppNavigation';

interface Props extends ComponentProps<typeof EquipmentBrowser> {
  title: string;
  subtitle?: string;
  testID: string;
}

/** A whole screen of equipment, whose rows open their detail. */
export function EquipmentListView({ title, subtitle, testID, ...browser }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const add = (): void =>
    navigation.navigate('EquipmentEdit', browser.scope?.areaId ? { areaId: browser.scope.areaId } : undefined);
  return (
    <Screen
      title={title}
      subtitle={subtitle}
      scroll={false}
      testID={testID}
      actions={
        <Button
          variant="pill"
          icon="add"
          label={t('common.add')}
          aria-label={t('equipment.add')}
          testID="add-equipment"
          onPress={add}
        />
      }
    >
      <EquipmentBrowser
        {...browser}
        onPress={({ equipment }) => navigation.navigate('EquipmentDetail', { equipmentId: equipment.id })}
        emptyActions={
          <Button
            variant="outlined"
            icon="cloud-upload-outline"
            label={t('home.empty.import')}
            onPress={() => navigation.navigate('Import')}
          />
        }
      />
    </Screen>
  );
}
