import { listSiteChecks, listSites } from '@hei/register';
import { byId, checklistFor, CONCEPTS, t, type Check, type Concept, type SiteCheck } from '@hei/shared';
import { useState, type ReactElement } from 'react';
import {
  Badge,
  Button,
  CONCEPT_OPTIONS,
  conceptCodes,
  dotted,
  DropdownField,
  EmptyState,
  LinkRow,
  QueryView,
  Row,
  RowsCard,
  Screen,
  SectionTitle,
} from '../../components';
import { useRegisterQuery } from '../../hooks/useRegisterQuery';
import type { RouteProps } from '../../navigation/routes.types';

function CheckBadges({ check: { grade, isCore, unit } }: { check: Check }): ReactElement {
  return (
    <Row gap="xs">
      {isCore && <Badge tone="primary" label={t('inspection.siteChecks.core')} />}
      {!!unit && <Badge label={unit} />}
      <Badge label={t(`terms.grade.${grade}`)} />
    </Row>
  );
}

function scopeOf({ concepts, types }: SiteCheck, siteName: string | undefined): string {
  return dotted(
    siteName ?? t('inspection.siteChecks.everySite'),
    concepts.length > 0 ? conceptCodes({ protection: concepts }) : undefined,
    types.map((type) => t(`fields.type.${type}`)).join(', '),
  );
}

function BuiltInChecks(): ReactElement {
  const [concept, setConcept] = useState<Concept | undefined>(CONCEPTS[0]);
  return (
    <>
      <SectionTitle title={t('inspection.siteChecks.builtIn')} />
      <DropdownField
        label={t('inspection.siteChecks.concept')}
        hint={t('inspection.siteChecks.builtInHint')}
        options={CONCEPT_OPTIONS}
        value={concept}
        testID="built-in-concept"
        onChange={setConcept}
      />
      <RowsCard>
        {checklistFor({ protection: concept ? [concept] : [], certNo: '1X' }, 'detailed').map((check) => (
          <LinkRow key={check.id} title={check.text}>
            <CheckBadges check={check} />
          </LinkRow>
        ))}
      </RowsCard>
    </>
  );
}

export function ChecksScreen({ navigation }: RouteProps<'Checks'>): ReactElement {
  const sites = byId(useRegisterQuery(listSites).data ?? []);
  return (
    <Screen
      title={t('inspection.siteChecks.title')}
      actions={
        <Button
          needs="customise-register"
          variant="pill"
          icon="add"
          label={t('inspection.siteChecks.add')}
          testID="add-check"
          onPress={() => navigation.navigate('SiteCheckEdit')}
        />
      }
    >
      <QueryView query={useRegisterQuery(listSiteChecks)}>
        {(checks) => (
          <RowsCard title={t('inspection.siteChecks.own')}>
            {checks.map((check) => (
              <LinkRow
                key={check.id}
                needs="customise-register"
                title={check.text}
                subtitle={scopeOf(check, check.siteId && (sites.get(check.siteId)?.name ?? ''))}
                testID="site-check"
                onPress={() => navigation.navigate('SiteCheckEdit', { checkId: check.id })}
              >
                <CheckBadges check={check} />
              </LinkRow>
            ))}
            {checks.length === 0 && (
              <EmptyState
                icon="checkbox-outline"
                title={t('inspection.siteChecks.none')}
                message={t('inspection.siteChecks.noneHint')}
              />
            )}
          </RowsCard>
        )}
      </QueryView>
      <BuiltInChecks />
    </Screen>
  );
}
