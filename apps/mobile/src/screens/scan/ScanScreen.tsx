import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Screen } from '../../components';
import type { RouteProps } from '../../navigation/routes.types';
import { useRegister } from '../../hooks/useRegister';
import { openHolder, takeHandedOverRead } from './open-holder';
import { ReaderPanel } from './ReaderPanel';
import { ScanResult } from './ScanResult';
import { TaggingRoundLink } from '../../features/tags/TaggingRoundLink';
import { useTagReader, type FoundTag } from './useTagReader';

export function ScanScreen({ navigation }: RouteProps<'Scan'>): ReactElement {
  const { t } = useTranslation();
  const register = useRegister();
  const [unopened, setUnopened] = useState<FoundTag>();
  const reader = useTagReader({
    prompt: t('scan.prompt'),
    async onTag(tag) {
      setUnopened((await openHolder(register, tag)) ? undefined : tag);
    },
  });
  useFocusEffect(useCallback(() => () => setUnopened(undefined), []));
  const isFocused = useIsFocused();
  useEffect(() => {
    const read = isFocused && takeHandedOverRead();
    if (read) reader.machine.accept(read);
  }, [isFocused, reader.machine]);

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
