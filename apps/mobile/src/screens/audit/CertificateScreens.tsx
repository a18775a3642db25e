import { deleteCertificate, getCertificate, listCertificates } from '@hei/register';
import { certificateNumbers, dotted, t, withoutSuffix } from '@hei/shared';
import { useState, type ReactElement } from 'react';
import {
  Badge,
  Button,
  Card,
  EditHistory,
  EmptyState,
  GrowingList,
  LinkRow,
  QueryScreen,
  QueryView,
  RowsCard,
  Screen,
  SearchField,
  Text,
} from '../../components';
import { DeleteRecordButton } from '../../components/DeleteRecordButton';
import { AttachmentsCard } from '../../features/audit/Attachments';
import { useRegisterQuery, useSteadyQuery } from '../../hooks/useRegisterQuery';
import type { RouteProps } from '../../navigation/routes.types';

export function CertificatesScreen({ navigation }: RouteProps<'Certificates'>): ReactElement {
  const [search, setSearch] = useState('');
  return (
    <Screen
      title={t('certificates.title')}
      testID="certificates-screen"
      actions={
        <Button
          icon="add"
          label={t('common.add')}
          needs="edit-certificates"
          testID="add-certificate"
          onPress={() => navigation.navigate('CertificateEdit')}
        />
      }
    >
      <SearchField label={t('certificates.search')} value={search} onChange={setSearch} />
      <QueryView query={useSteadyQuery(listCertificates, search)}>
        {(certificates) =>
          certificates.length > 0 ? (
            <RowsCard>
              <GrowingList items={certificates}>
                {({ id, number, issuer, product, specialConditions }) => (
                  <LinkRow
                    key={id}
                    title={number}
                    subtitle={dotted(product, issuer)}
                    testID="certificate-row"
                    onPress={() => navigation.navigate('Certificate', { certificateId: id })}
                  >
                    {!!specialConditions && <Badge tone="warning" label={t('fields.label.specialConditions')} />}
                  </LinkRow>
                )}
              </GrowingList>
            </RowsCard>
          ) : (
            <EmptyState
              icon="ribbon-outline"
              title={t('certificates.empty')}
              message={t('certificates.emptyMessage')}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}

export function CertificateScreen({ navigation, route }: RouteProps<'Certificate'>): ReactElement {
  const { certificateId } = route.params;
  return (
    <QueryScreen
      title={t('certificates.record.kind', { count: 1 })}
      query={useRegisterQuery(getCertificate, certificateId)}
    >
      {(certificate) => {
        const { number, product, issuer, specialConditions } = certificate;
        const search = withoutSuffix(certificateNumbers(number)[0] ?? number);
        return (
          <Screen
            title={number}
            subtitle={dotted(product, issuer)}
            testID="certificate-screen"
            actions={
              <Button
                variant="outlined"
                icon="create-outline"
                label={t('common.edit')}
                needs="edit-certificates"
                testID="edit-certificate"
                onPress={() => navigation.navigate('CertificateEdit', { certificateId })}
              />
            }
          >
            <Card title={t('fields.label.specialConditions')}>
              <Text tone={specialConditions ? undefined : 'secondary'}>
                {specialConditions || t('certificates.noConditions')}
              </Text>
            </Card>
            <AttachmentsCard entity="certificate" id={certificateId} />
            <RowsCard>
              <LinkRow
                icon="cube-outline"
                title={t('certificates.findItems')}
                testID="certificate-items"
                onPress={() => navigation.navigate('EquipmentList', { search })}
              />
            </RowsCard>
            <EditHistory record={certificate} />
            <DeleteRecordButton
              title={t('certificates.deleteTitle')}
              message={t('certificates.deleteMessage')}
              testID="delete-certificate"
              onDelete={(register) => deleteCertificate(register, certificateId)}
            />
          </Screen>
        );
      }}
    </QueryScreen>
  );
}
