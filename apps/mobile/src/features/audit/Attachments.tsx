import { attachFile, listAttachments, readSoundPhoto, removeAttachment, type AttachmentOwner } from '@hei/register';
import { dotted, formatDay, identifyFile, localDay, MAX_ATTACHMENT_MEGABYTES, t, type Attachment } from '@hei/shared';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  Callout,
  Card,
  Dialog,
  IconButton,
  IconCircle,
  ProblemsCallout,
  QueryView,
  Row,
  Stack,
  Text,
} from '../../components';
import { Caption } from '../../components/Text';
import { useAttempt } from '../../hooks/useAttempt';
import { useCommand } from '../../hooks/useCommand';
import { useConfirm } from '../../hooks/useConfirm';
import { usePhotoDownload } from '../../hooks/usePhotoDownload';
import { useRegisterQuery } from '../../hooks/useRegisterQuery';
import { pickFile, saveFile } from '../../platform/files';
import { photoStore } from '../../platform/photos';
import { Photo } from '../photos/Photo';

function AttachmentRow({ attachment }: { attachment: Attachment }): ReactElement {
  const { id, name, format, hash, size, createdBy, createdAt } = attachment;
  const download = usePhotoDownload();
  const confirm = useConfirm();
  const command = useCommand();
  const saving = useAttempt();

  async function save(): Promise<void> {
    if (!(await readSoundPhoto(photoStore, hash))) await download?.(hash);
    const bytes = await readSoundPhoto(photoStore, hash);
    if (!bytes) throw new Error(t('attachments.notOnDevice'));
    // Another device wrote the record, so the file's type and ending are worked out again from its bytes.
    await saveFile({
      ...identifyFile(name, bytes),
      chunks: (async function* () {
        yield bytes;
      })(),
    });
  }

  async function remove(): Promise<void> {
    const agreed = await confirm({
      title: t('attachments.removeNamed', { name }),
      message: t('attachments.removeMessage'),
      confirmLabel: t('attachments.remove'),
      destructive: true,
    });
    if (agreed) await command.run((register) => removeAttachment(register, id));
  }

  return (
    <Stack gap="sm" testID="attachment">
      <Row style={styles.row}>
        <IconCircle name={format === 'pdf' ? 'document-text-outline' : 'image-outline'} />
        <View style={styles.words}>
          <Text variant="strong">{name}</Text>
          <Caption>
            {saving.pending
              ? t('common.loading')
              : dotted(
                  t('attachments.size', { size: Math.ceil(size / 1024) }),
                  createdBy,
                  formatDay(localDay(createdAt)),
                )}
          </Caption>
        </View>
        <Row style={styles.buttons}>
          <IconButton
            icon="download-outline"
            label={t('attachments.save', { name })}
            disabled={saving.pending}
            testID="save-attachment"
            onPress={() => saving.run(save)}
          />
          <IconButton
            icon="trash-outline"
            tone="fail"
            label={t('attachments.removeNamed', { name })}
            needs="delete"
            testID="remove-attachment"
            onPress={remove}
          />
        </Row>
      </Row>
      {format !== 'pdf' && <Photo hash={hash} />}
      {!!saving.error && <Callout alert tone="fail" title={t('attachments.notOpened')} message={saving.error} />}
    </Stack>
  );
}

function AttachmentList({ owner }: { owner: AttachmentOwner }): ReactElement {
  const query = useRegisterQuery(listAttachments, owner);
  const { run, pending, problems } = useCommand({ inline: true });
  const attach = (): unknown =>
    run(async (register) => {
      const file = await pickFile();
      if (file) await attachFile(register, photoStore, owner, file);
    });
  return (
    <>
      <QueryView query={query}>{(all) => all.map((one) => <AttachmentRow key={one.id} attachment={one} />)}</QueryView>
      <ProblemsCallout problems={problems} />
      <Row>
        <Button
          variant="outlined"
          icon="attach"
          label={t('attachments.add')}
          needs="attach-file"
          busy={pending}
          testID="attach-file"
          onPress={attach}
        />
        <Caption>{t('attachments.limit', { max: MAX_ATTACHMENT_MEGABYTES })}</Caption>
      </Row>
    </>
  );
}

export function AttachmentsCard({ entity, id }: AttachmentOwner): ReactElement {
  return (
    <Card title={t('attachments.title')} testID="attachments">
      <AttachmentList owner={{ entity, id }} />
    </Card>
  );
}

/** For a screen that has no room for the card. */
export function AttachmentsButton({ entity, id }: AttachmentOwner): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const close = (): void => setIsOpen(false);
  return (
    <>
      <IconButton
        icon="attach"
        label={t('attachments.title')}
        testID="open-attachments"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Dialog
          title={t('attachments.title')}
          onDismiss={close}
          actions={<Button label={t('common.ok')} onPress={close} />}
        >
          <AttachmentList owner={{ entity, id }} />
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({ row: { flexWrap: 'nowrap' }, words: { flex: 1 }, buttons: { gap: 0 } });
