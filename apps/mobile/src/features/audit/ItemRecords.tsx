import { bringBackEquipment, getItemCertificates } from '@hei/register';
import { t, type Equipment } from '@hei/shared';
import type { ReactElement } from 'react';
import { Button, LinkRow, RowsCard } from '../../components';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCommand } from '../../hooks/useCommand';
import { useConfirm } from '../../hooks/useConfirm';
import { useRegisterQuery } from '../../hooks/useRegisterQuery';
import { showToast } from '../../platform/toast';
import { AttachmentsCard } from './Attachments';

/** An item's certificates and its own files. */
export function ItemDocuments({ equipment }: { equipment: Equipment }): ReactElement {
  const navigation = useAppNavigation();
  const named = useRegisterQuery(getItemCertificates, equipment.certNo ?? '').data ?? [];
  return (
    <>
      {named.length > 0 && (
        <RowsCard title={t('certificates.record.kind', { count: named.length })}>
          {named.map(({ number, certificate }) =>
            certificate ? (
              <LinkRow
                key={number}
                icon="ribbon-outline"
                title={certificate.number}
                subtitle={certificate.specialConditions || t('certificates.noConditions')}
                testID="item-certificate"
                onPress={() => navigation.navigate('Certificate', { certificateId: certificate.id })}
              />
            ) : (
              <LinkRow
                key={number}
                icon="add"
                tone="neutral"
                title={number}
                subtitle={t('certificates.noRecord')}
                needs="edit-certificates"
                testID="add-item-certificate"
                onPress={() => navigation.navigate('CertificateEdit', { number })}
              />
            ),
          )}
        </RowsCard>
      )}
      <AttachmentsCard entity="equipment" id={equipment.id} />
    </>
  );
}

export function BringBackButton({ equipment }: { equipment: Equipment }): ReactElement | null {
  const { id, tagNo, deleted, mergedInto } = equipment;
  const confirm = useConfirm();
  const { run, pending } = useCommand();
  if (!deleted || mergedInto) return null;

  async function bringBack(): Promise<void> {
    const agreed = await confirm({
      title: t('activity.bringBackTitle', { tagNo }),
      message: t('activity.bringBackMessage'),
      confirmLabel: t('activity.bringBack'),
    });
    if (agreed && (await run((register, options) => bringBackEquipment(register, id, options))).ok)
      showToast(t('activity.broughtBack'));
  }

  return (
    <Button
      icon="arrow-undo-outline"
      label={t('activity.bringBack')}
      needs="delete"
      busy={pending}
      testID="bring-back"
      onPress={bringBack}
    />
  );
}
