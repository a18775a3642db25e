import { deleteWorkPack, getWorkPack, updateWorkPack, type PackSummary } from '@hei/register';
import { changedFields, formatDay, t } from '@hei/shared';
import { useState, type ReactElement } from 'react';
import {
  Badge,
  Button,
  Card,
  Choices,
  dotted,
  EmptyState,
  EquipmentBrowser,
  QueryScreen,
  Row,
  Screen,
  Text,
} from '../../components';
import { ListActions } from '../../features/equipment/ListActions';
import { PackDialog } from '../../features/planning/PackDialog';
import { PackBadge, PackProgress } from '../../features/planning/PackProgress';
import { StartRoundButton } from '../../features/walk-round/StartRoundButton';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCommand } from '../../hooks/useCommand';
import { useConfirm } from '../../hooks/useConfirm';
import { useRegisterQuery } from '../../hooks/useRegisterQuery';
import type { RouteProps } from '../../navigation/routes.types';
import { SavePdfButton } from '../../features/documents/SavePdfButton';

const PARTS = ['waiting', 'done', 'failed', 'all'] as const;

function PackActions({ pack }: { pack: PackSummary }): ReactElement {
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const { run } = useCommand();
  // As it was when the dialog opened, so that saving does not undo what a sync has brought since.
  const [editing, setEditing] = useState<PackSummary>();
  const close = (): void => setEditing(undefined);

  async function remove(): Promise<void> {
    const question = { title: t('packs.delete.title', { name: pack.name }), message: t('packs.delete.message') };
    if (!(await confirm({ ...question, confirmLabel: t('packs.delete.action') }))) return;
    if ((await run((register) => deleteWorkPack(register, pack.id))).ok && navigation.isFocused()) navigation.goBack();
  }

  return (
    <Row>
      {pack.waiting > 0 && (
        <StartRoundButton variant="filled" name={pack.name} items={{ packId: pack.id, packPart: 'waiting' }} />
      )}
      <SavePdfButton kind="work-pack" id={pack.id} />
      <Button
        variant="outlined"
        needs="plan-work"
        label={t('common.edit')}
        testID="edit-pack"
        onPress={() => setEditing(pack)}
      />
      <Button
        variant="plain"
        tone="fail"
        needs="plan-work"
        label={t('packs.delete.action')}
        testID="delete-pack"
        onPress={remove}
      />
      {editing && (
        <PackDialog
          title={t('packs.edit')}
          pack={editing}
          save={(register, input) =>
            updateWorkPack(register, pack.id, changedFields(editing, { ...editing, ...input }))
          }
          onSaved={close}
          onDismiss={close}
        />
      )}
    </Row>
  );
}

function WorkPack({ pack }: { pack: PackSummary }): ReactElement {
  const navigation = useAppNavigation();
  const [chosen, choose] = useState<(typeof PARTS)[number]>();
  const part = chosen ?? (pack.waiting > 0 ? 'waiting' : 'all');
  return (
    <Screen
      title={pack.name}
      subtitle={dotted(pack.inspector, t('packs.by', { day: formatDay(pack.finishBy) }))}
      scroll={false}
      width="sheet"
      testID="work-pack"
    >
      <EquipmentBrowser
        scope={{ packId: pack.id, packPart: part === 'all' ? undefined : part }}
        header={
          <>
            <Card>
              <Row gap="xs">
                <PackBadge pack={pack} />
                {pack.grade && <Badge tone="primary" label={t(`terms.grade.${pack.grade}`)} />}
                <Text variant="caption" tone="secondary">
                  {t('packs.countsFromDay', { day: formatDay(pack.countsFrom) })}
                </Text>
              </Row>
              <PackProgress pack={pack} />
              <PackActions pack={pack} />
            </Card>
            <Choices
              label={t('packs.part.label')}
              options={PARTS.map((value) => ({ value, label: t(`packs.part.${value}`) }))}
              value={part}
              minWidth={64}
              testID="pack-part"
              onChange={choose}
            />
          </>
        }
        empty={<EmptyState icon="briefcase-outline" title={t('packs.noItems')} />}
        Actions={ListActions}
        onPress={({ equipment }) => navigation.navigate('EquipmentDetail', { equipmentId: equipment.id })}
      />
    </Screen>
  );
}

export function WorkPackScreen({ route }: RouteProps<'WorkPack'>): ReactElement {
  const query = useRegisterQuery(getWorkPack, route.params.packId);
  const title = t('packs.columns.name');
  return (
    <QueryScreen title={title} query={query}>
      {(pack) =>
        pack ? (
          <WorkPack pack={pack} />
        ) : (
          <Screen title={title}>
            <EmptyState icon="briefcase-outline" title={t('packs.gone')} />
          </Screen>
        )
      }
    </QueryScreen>
  );
}
