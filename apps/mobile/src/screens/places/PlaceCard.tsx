import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { deleteArea, deleteSite } from '@hei/register';
import type { Area, Site } from '@hei/shared';
import { Button, Callout, Card, Dialog, EditList, IconButton, Row } from '../../components';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCommand } from '../../hooks/useCommand';
import { useConfirm } from '../../hooks/useConfirm';
import { showToast } from '../../platform/toast';
import { SPACE } from '../../theme';
import { AttachmentsButton } from '../../features/audit/Attachments';

const DELETE = { Site: deleteSite, Area: deleteArea };

interface Props {
  kind: keyof typeof DELETE;
  place: Site | Area;
  onEdit(): void;
  /** Badges that describe the place. */
  children: ReactNode;
}

/** Heads a site or an area, with its Edit, History and Delete. */
export function PlaceCard({ kind, place, onEdit, children }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const command = useCommand();
  const [showsHistory, setShowsHistory] = useState(false);
  const closeHistory = (): void => setShowsHistory(false);

  async function remove(): Promise<void> {
    const agreed = await confirm({
      title: t('places.deleteTitle', { name: place.name }),
      message: t(`places.delete${kind}Message`),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (!agreed || !(await command.run((register) => DELETE[kind](register, place.id))).ok) return;
    showToast(t('places.deleted', { name: place.name }));
    navigation.goBack();
  }

  return (
    <>
      {place.deleted && <Callout tone="warning" message={t('places.isDeleted')} />}
      <Card style={styles.card}>
        <Row gap="xs" style={styles.facts}>
          {children}
        </Row>
        <Row style={styles.actions}>
          {kind === 'Area' && <AttachmentsButton entity="area" id={place.id} />}
          <IconButton
            icon="create-outline"
            label={t(`places.edit${kind}`)}
            needs="edit-places"
            testID="edit-place"
            onPress={onEdit}
          />
          <IconButton
            icon="time-outline"
            label={t('equipment.edits.title')}
            testID="place-history"
            onPress={() => setShowsHistory(true)}
          />
          {!place.deleted && (
            <IconButton
              icon="trash-outline"
              tone="fail"
              label={t(`places.delete${kind}`)}
              needs="delete"
              testID="delete-place"
              onPress={() => void remove()}
            />
          )}
        </Row>
      </Card>
      {showsHistory && (
        <Dialog
          title={t('equipment.edits.title')}
          onDismiss={closeHistory}
          actions={<Button label={t('common.ok')} onPress={closeHistory} />}
        >
          <EditList record={place} />
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 0,
    paddingVertical: SPACE.xs,
    paddingRight: SPACE.xs,
  },
  facts: { flexGrow: 1, flexShrink: 1, flexBasis: 150, paddingVertical: SPACE.sm },
  actions: { gap: 0 },
});
