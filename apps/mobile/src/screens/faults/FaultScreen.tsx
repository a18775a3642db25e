import { closeFault, getFault } from '@hei/register';
import { formatInstant } from '@hei/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Callout,
  Card,
  LinkRow,
  QueryScreen,
  Row,
  RowsCard,
  Screen,
  SeverityBadge,
  Stack,
  Text,
} from '../../components';
import { useRegisterQuery } from '../../hooks/useRegisterQuery';
import type { RouteProps } from '../../navigation/routes.types';
import { EquipmentLink, equipmentName } from '../../features/equipment/EquipmentLink';
import { Photo } from '../../features/photos/Photo';
import { SignedNoteForm } from '../../features/people/SignedNoteForm';
import { FaultAge } from './FaultAge';

function Passage({ label, text }: { label: string; text: string }): ReactElement {
  return (
    <Stack gap="xs">
      <Text variant="label" tone="secondary">
        {label}
      </Text>
      <Text selectable>{text}</Text>
    </Stack>
  );
}

export function FaultScreen({ route, navigation }: RouteProps<'Fault'>): ReactElement {
  const { t } = useTranslation();
  const signed = (by: string | undefined, at: string | undefined): string =>
    [by, at && formatInstant(at)].filter(Boolean).join(', ');
  return (
    <QueryScreen title={t('faults.detail.title')} query={useRegisterQuery(getFault, route.params.faultId)}>
      {(summary) => {
        const { fault, equipment, area } = summary;
        const isOpen = fault.isOpen;
        return (
          <Screen
            title={t('faults.detail.titleOf', { tagNo: equipmentName(equipment) })}
            subtitle={area?.name}
            testID="fault-detail"
          >
            <Card>
              <Row>
                <SeverityBadge severity={fault.severity} />
                <FaultAge summary={summary} />
              </Row>
              <Passage label={t('faults.detail.check')} text={fault.description} />
              {fault.note !== undefined && <Passage label={t('faults.detail.found')} text={fault.note} />}
              {fault.photos.map((hash) => (
                <Photo key={hash} hash={hash} />
              ))}
              {isOpen && fault.severity === 'high' && <Callout tone="fail" message={t('faults.detail.holdsDue')} />}
            </Card>
            <Card>
              {isOpen ? (
                <SignedNoteForm
                  label={t('faults.detail.rectification')}
                  hint={t('faults.detail.rectificationHint')}
                  submitLabel={t('faults.detail.close')}
                  savedMessage={t('faults.detail.closed')}
                  save={(register, note) => closeFault(register, fault.id, note)}
                />
              ) : (
                <Stack testID="rectification">
                  <Passage label={t('faults.detail.rectification')} text={fault.ending?.note ?? ''} />
                  <Passage
                    label={t('faults.detail.closedBy')}
                    text={signed(fault.ending?.createdBy, fault.ending?.createdAt)}
                  />
                </Stack>
              )}
            </Card>
            <RowsCard>
              <EquipmentLink equipment={equipment} />
              <LinkRow
                icon="clipboard-outline"
                title={t('faults.detail.inspection')}
                subtitle={signed(fault.raisedBy, fault.raisedAt)}
                testID="open-inspection"
                onPress={() => navigation.push('Inspection', { inspectionId: fault.inspectionId ?? '' })}
              />
            </RowsCard>
          </Screen>
        );
      }}
    </QueryScreen>
  );
}
