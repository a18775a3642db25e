import { getLotDetail, listSites, type LotDetail, type Register, type SiteSummary } from '@hei/register';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, QueryScreen, Screen } from '../../components';
import { useRegisterQuery } from '../../hooks/useRegisterQuery';
import type { RouteProps } from '../../navigation/routes.types';
import { showToast } from '../../platform/toast';
import { LotEditor } from './editor/LotEditor';

async function loadEditor(register: Register, lotId?: string): Promise<{ detail?: LotDetail; sites?: SiteSummary[] }> {
  return lotId ? { detail: await getLotDetail(register, lotId) } : { sites: await listSites(register) };
}

export function LotEditScreen({ route, navigation }: RouteProps<'LotEdit'>): ReactElement {
  const { t } = useTranslation();
  const { lotId, siteId } = route.params ?? {};
  const title = t(lotId ? 'lots.editor.editTitle' : 'lots.editor.newTitle');

  function onSaved(savedId: string): void {
    showToast(t('lots.editor.saved'));
    if (lotId) navigation.popTo('Lot', { lotId });
    else navigation.replace('Lot', { lotId: savedId });
  }

  return (
    <QueryScreen title={title} query={useRegisterQuery(loadEditor, lotId)}>
      {({ detail, sites }) =>
        sites?.length === 0 ? (
          <Screen title={title}>
            <EmptyState
              icon="layers-outline"
              title={t('lots.editor.noSites')}
              message={t('lots.editor.noSitesMessage')}
            >
              <Button label={t('lots.editor.import')} onPress={() => navigation.replace('Import')} />
              <Button
                variant="outlined"
                label={t('lots.editor.addSite')}
                onPress={() => navigation.replace('SiteEdit')}
              />
            </EmptyState>
          </Screen>
        ) : (
          <LotEditor
            title={title}
            detail={detail}
            sites={sites}
            siteId={siteId ?? (sites?.length === 1 ? sites[0]?.id : undefined)}
            onSaved={onSaved}
          />
        )
      }
    </QueryScreen>
  );
}
