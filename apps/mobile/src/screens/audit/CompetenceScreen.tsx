import { listInspectors, type Inspector } from '@hei/register';
import { dotted, formatDay, standingOn, t } from '@hei/shared';
import type { ReactElement } from 'react';
import { Badge, Button, EmptyState, LinkRow, QueryView, RowsCard, Screen, Text } from '../../components';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useRegisterQuery } from '../../hooks/useRegisterQuery';
import { useToday } from '../../hooks/useToday';
import type { RouteProps } from '../../navigation/routes.types';

const LOOKS = {
  valid: { tone: 'pass', icon: 'checkmark' },
  expiring: { tone: 'warning', icon: 'time-outline' },
  lapsed: { tone: 'fail', icon: 'alert-circle' },
  none: { tone: 'neutral', icon: 'help-circle-outline' },
} as const;

function InspectorCard({ inspector: { name, qualifications } }: { inspector: Inspector }): ReactElement {
  const navigation = useAppNavigation();
  const standing = standingOn(qualifications, useToday());
  return (
    <RowsCard testID="inspector">
      <LinkRow icon="person-outline" title={name} subtitle={qualifications[0]?.employer}>
        <Badge {...LOOKS[standing]} label={t(`competence.status.${standing}`)} />
      </LinkRow>
      {qualifications.map(({ id, qualification, number, scope, highestGrade, validFrom, expiresOn }) => (
        <LinkRow
          key={id}
          title={dotted(qualification, number)}
          subtitle={dotted(
            t('competence.period', { from: formatDay(validFrom), to: formatDay(expiresOn) }),
            t('competence.upTo', { grade: t(`terms.grade.${highestGrade}`) }),
            scope,
          )}
          needs="record-competence"
          testID="qualification"
          onPress={() => navigation.navigate('QualificationEdit', { qualificationId: id })}
        />
      ))}
      {standing !== 'valid' && (
        <Button
          variant="plain"
          icon="add"
          label={t(standing === 'none' ? 'competence.add' : 'competence.renew')}
          needs="record-competence"
          testID="add-for-person"
          onPress={() => navigation.navigate('QualificationEdit', { person: name })}
        />
      )}
    </RowsCard>
  );
}

export function CompetenceScreen({ navigation }: RouteProps<'Competence'>): ReactElement {
  return (
    <Screen
      title={t('competence.title')}
      testID="competence-screen"
      actions={
        <Button
          icon="add"
          label={t('common.add')}
          needs="record-competence"
          testID="add-qualification"
          onPress={() => navigation.navigate('QualificationEdit')}
        />
      }
    >
      <Text tone="secondary">{t('competence.about')}</Text>
      <QueryView query={useRegisterQuery(listInspectors)}>
        {(inspectors) =>
          inspectors.length > 0 ? (
            inspectors.map((inspector) => <InspectorCard key={inspector.name} inspector={inspector} />)
          ) : (
            <EmptyState icon="school-outline" title={t('competence.empty')} message={t('competence.emptyMessage')} />
          )
        }
      </QueryView>
    </Screen>
  );
}
