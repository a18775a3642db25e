import type { Equipment } from '@hei/shared';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon, LinkRow, RowsCard, Tappable, Text } from '../../../components';
import { FieldActions } from '../../../features/inspection/FieldActions';
import { useAppNavigation } from '../../../hooks/useAppNavigation';

/** One line on the form, which unfolds into the ways to record a surprise. */
export function NotAsExpected({ equipment, onMissed }: { equipment: Equipment; onMissed(): void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <RowsCard style={styles.card}>
      <Tappable
        aria-expanded={isOpen}
        testID="not-as-expected"
        style={styles.toggle}
        onPress={() => setIsOpen(!isOpen)}
      >
        <Text variant="strong" tone="primary" style={styles.label}>
          {t('fieldWork.notAsExpected')}
        </Text>
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} tone="primary" />
      </Tappable>
      {isOpen && (
        <FieldActions equipment={equipment} onMissed={onMissed}>
          <LinkRow
            needs="raise-fault"
            icon="warning-outline"
            title={t('faults.raise.title')}
            subtitle={t('fieldWork.faultHint')}
            testID="form-raise-fault"
            onPress={() => navigation.navigate('RaiseFault', { equipmentId: equipment.id })}
          />
          <LinkRow
            needs="add-found-equipment"
            icon="add"
            title={t('fieldWork.found.title')}
            subtitle={t('fieldWork.found.hint')}
            testID="add-found"
            onPress={() => navigation.navigate('AddFound', { areaId: equipment.areaId })}
          />
        </FieldActions>
      )}
    </RowsCard>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 0, paddingBottom: 0 },
  toggle: { flexDirection: 'row', alignItems: 'center' },
  label: { flex: 1 },
});
