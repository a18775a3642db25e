import type { Equipment } from '@hei/shared';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Divided, LinkRow } from '../../components';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { CouldNotInspectDialog } from './MissedVisits';

interface Props {
  equipment: Equipment;
  /** "Could not inspect" was recorded. */
  onMissed?(): void;
  /** More rows. */
  children?: ReactNode;
}

/** Rows for what an inspector can meet at an item besides its checks. */
export function FieldActions({ equipment, onMissed, children }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [isAsking, setIsAsking] = useState(false);
  const params = { equipmentId: equipment.id };
  return (
    <>
      <Divided>
        <LinkRow
          needs="inspect"
          icon="ban"
          title={t('fieldWork.missed.title')}
          subtitle={t('fieldWork.missed.hint')}
          testID="could-not-inspect"
          onPress={() => setIsAsking(true)}
        />
        <LinkRow
          needs="correct-nameplate"
          icon="create-outline"
          title={t('fieldWork.correct.title')}
          subtitle={t('fieldWork.correct.hint')}
          testID="correct-nameplate"
          onPress={() => navigation.navigate('CorrectNameplate', params)}
        />
        <LinkRow
          needs="replace-unit"
          icon="swap-horizontal"
          title={t('fieldWork.replace.title')}
          subtitle={t('fieldWork.replace.hint')}
          testID="replace-unit"
          onPress={() => navigation.navigate('ReplaceUnit', params)}
        />
        {children}
      </Divided>
      {isAsking && (
        <CouldNotInspectDialog
          equipment={equipment}
          onDismiss={() => setIsAsking(false)}
          onSaved={() => {
            setIsAsking(false);
            onMissed?.();
          }}
        />
      )}
    </>
  );
}
