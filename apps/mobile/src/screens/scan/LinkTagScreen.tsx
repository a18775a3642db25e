import { getEquipmentDetail } from '@hei/register';
import type { Equipment } from '@hei/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { dotted, QueryScreen, Screen } from '../../components';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useRegisterQuery } from '../../hooks/useRegisterQuery';
import type { RouteProps } from '../../navigation/routes.types';
import { LinkRefusal } from './LinkRefusal';
import { ReaderPanel } from './ReaderPanel';
import { useLinkTag } from './useLinkTag';
import { useTagReader } from './useTagReader';

function LinkTag({ equipment: { id, tagNo, description, rfidUid } }: { equipment: Equipment }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { link, announce, problems } = useLinkTag();
  const reader = useTagReader({
    prompt: t('scan.promptFor', { tagNo }),
    async onTag({ uid, isScan }) {
      const made = await link(id, uid);
      if (typeof made === 'string') return;
      announce(made, tagNo);
      navigation.popTo('EquipmentDetail', { equipmentId: id, scanned: isScan });
    },
  });
  return (
    <Screen
      title={t(rfidUid ? 'scan.card.replace' : 'scan.card.link')}
      subtitle={dotted(tagNo, description)}
      scrollRef={reader.scrollRef}
    >
      <ReaderPanel reader={reader} submitLabel={t('scan.entry.link')}>
        <LinkRefusal problems={problems} />
      </ReaderPanel>
    </Screen>
  );
}

export function LinkTagScreen({ route }: RouteProps<'LinkTag'>): ReactElement {
  const { t } = useTranslation();
  const query = useRegisterQuery(getEquipmentDetail, route.params.equipmentId);
  return (
    <QueryScreen title={t('scan.card.link')} query={query}>
      {({ equipment }) => <LinkTag equipment={equipment} />}
    </QueryScreen>
  );
}
