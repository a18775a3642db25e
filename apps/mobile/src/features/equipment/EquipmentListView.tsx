import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EquipmentBrowser, parseEquipmentFilter, Screen } from '../../components';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCan } from '../../hooks/useCan';
import { useIsWide } from '../../hooks/useIsWide';
import { useUrlFilter } from '../../hooks/useUrlFilter';
import { StartRoundButton } from '../walk-round/StartRoundButton';
import { ListActions } from './ListActions';

interface Props extends ComponentProps<typeof EquipmentBrowser> {
  title: string;
  subtitle?: string;
  testID: string;
}

/** A whole screen of equipment, whose rows open their detail. Its filters are in its address. */
export function EquipmentListView({ title, subtitle, testID, ...browser }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [filter, setFilter] = useUrlFilter(parseEquipmentFilter);
  const isWide = useIsWide();
  const canEdit = useCan('edit-equipment');
  const startRound = <StartRoundButton name={title} items={{ ...filter, ...browser.scope }} />;
  const add = (): void =>
    navigation.navigate(canEdit ? 'EquipmentEdit' : 'AddFound', filter.areaId ? { areaId: filter.areaId } : undefined);
  return (
    <Screen
      title={title}
      subtitle={subtitle}
      scroll={false}
      width="sheet"
      testID={testID}
      actions={
        <>
          {isWide && startRound}
          <Button
            variant="pill"
            needs="add-found-equipment"
            icon="add"
            label={t('common.add')}
            aria-label={t('equipment.add')}
            testID="add-equipment"
            onPress={add}
          />
        </>
      }
    >
      <EquipmentBrowser
        {...browser}
        header={
          <>
            {browser.header}
            {!isWide && startRound}
          </>
        }
        Actions={ListActions}
        // An area's own screen has the area in its address, where clearing the filters must leave it.
        filterState={[filter, (next) => setFilter({ ...next, areaId: browser.scope?.areaId ?? next.areaId })]}
        onPress={({ equipment }) => navigation.navigate('EquipmentDetail', { equipmentId: equipment.id })}
        emptyActions={
          <Button
            variant="outlined"
            needs="import"
            icon="cloud-upload-outline"
            label={t('home.empty.import')}
            onPress={() => navigation.navigate('Import')}
          />
        }
      />
    </Screen>
  );
}
