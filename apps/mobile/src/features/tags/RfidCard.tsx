import { identifyTag, unlinkTag } from '@hei/register';
import { formatUid, type Equipment } from '@hei/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Callout, Card, Row, Text } from '../../components';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCommand } from '../../hooks/useCommand';
import { useConfirm } from '../../hooks/useConfirm';
import { SKIP, useRegisterQuery } from '../../hooks/useRegisterQuery';
import { showToast } from '../../platform/toast';
import { HolderRows } from './HolderRows';

export function RfidCard({ equipment: { id, tagNo, rfidUid } }: { equipment: Equipment }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const { run } = useCommand();
  const [tag] = useRegisterQuery(identifyTag, rfidUid ? [rfidUid] : SKIP).data ?? [];
  const otherHolders = tag?.holders.filter(({ equipment }) => equipment.id !== id) ?? [];

  async function unlink(uid: string): Promise<void> {
    const isAgreed = await confirm({
      title: t('scan.card.unlinkTitle'),
      message: t('scan.card.unlinkMessage', { tagNo }),
      confirmLabel: t('scan.card.unlink'),
      destructive: true,
    });
    if (isAgreed && (await run((register) => unlinkTag(register, id, uid))).ok) {
      showToast(t('scan.card.unlinked', { tagNo }));
    }
  }

  return (
    <Card title={t('scan.card.title')}>
      <Text selectable variant={rfidUid ? 'strong' : 'body'} tone={rfidUid ? undefined : 'secondary'} testID="rfid-uid">
        {rfidUid ? formatUid(rfidUid) : t('scan.card.none')}
      </Text>
      {otherHolders.length > 0 && (
        <>
          <Callout
            tone="warning"
            title={t('scan.result.duplicate.title')}
            message={t('scan.result.duplicate.message')}
          />
          <HolderRows holders={otherHolders} />
        </>
      )}
      <Row>
        <Button
          variant="outlined"
          icon="radio"
          label={t(rfidUid ? 'scan.card.replace' : 'scan.card.link')}
          needs="link-tag"
          testID="link-rfid"
          onPress={() => navigation.navigate('LinkTag', { equipmentId: id })}
        />
        {rfidUid && (
          <Button
            variant="plain"
            tone="fail"
            label={t('scan.card.unlink')}
            needs="link-tag"
            testID="unlink-rfid"
            onPress={() => unlink(rfidUid)}
          />
        )}
      </Row>
    </Card>
  );
}
