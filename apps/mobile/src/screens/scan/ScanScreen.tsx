import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Screen } from '../../components';
import type { RouteProps } from '../../navigation/routes.types';
import { haptic } from '../../platform/haptics';
import { ReaderPanel } from './ReaderPanel';
import { ScanResult } from './ScanResult';
import { TaggingRoundLink } from '../../features/tags/TaggingRoundLink';
import { useTagReader, type FoundTag } from './useTagReader';

export function ScanScreen({ navigation }: RouteProps<'Scan'>): ReactElement {
  const { t } = useTranslation();
  const [unopened, setUnopened] = useState<FoundTag>();
  const reader = useTagReader({
    prompt: t('scan.prompt'),
    onTag(tag) {
      const [holder, otherHolder] = tag.holders;
      const opens = holder?.due && !otherHolder;
      haptic(opens ? 'success' : 'warning');
      if (opens) navigation.navigate('EquipmentDetail', { equipmentId: holder.equipment.id, scanned: tag.isScan });
      else setUnopened(tag);
    },
  });
  useFocusEffect(useCallback(() => () => setUnopened(undefined), []));

  return (
    <Screen
      title={t('scan.title')}
      testID="scan-screen"
      scrollRef={reader.scrollRef}
      footer={
        <Button
          variant="outlined"
          icon="search"
          label={t('scan.search')}
          testID="scan-search"
          onPress={() => navigation.navigate('EquipmentList')}
        />
      }
    >
      <ReaderPanel reader={reader} submitLabel={t('scan.entry.lookUp')}>
        {unopened && <ScanResult tag={unopened} />}
      </ReaderPanel>
      <TaggingRoundLink />
    </Screen>
  );
}
