import type { EquipmentFilter, LotDetail, SiteSummary } from '@hei/register';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Callout, EquipmentBrowser, Screen, SectionTitle, Text } from '../../../components';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';
import { LotEditorFooter } from './LotEditorFooter';
import { LotFields } from './LotFields';
import { useLotForm } from './useLotForm';

interface Props {
  title: string;
  /** Missing for a new lot, which has `sites` to choose from instead. */
  detail: LotDetail | undefined;
  sites: SiteSummary[] | undefined;
  siteId: string | undefined;
  onSaved(lotId: string): void;
}

export function LotEditor({ title, detail, sites, siteId: initialSiteId, onSaved }: Props): ReactElement {
  const { t } = useTranslation();
  const [form, review] = useLotForm({ detail, siteId: initialSiteId, onSaved });
  const { siteId, memberIds } = form.values;
  const ids = useMemo(() => new Set(memberIds), [memberIds]);
  // A snapshot, so that a row unticked by mistake stays in view. It is no site's, so a member that moved is listed too.
  const [listed, setListed] = useState(detail?.memberIds.length ? { siteId, ids: detail.memberIds } : undefined);
  // An area or a lot in the filter belongs to the site that it was chosen on.
  const [narrowed, setNarrowed] = useState({ siteId, filter: {} as EquipmentFilter });
  const filter = narrowed.siteId === siteId ? narrowed.filter : {};
  const setFilter = (next: EquipmentFilter): void => setNarrowed({ siteId, filter: next });
  // A search looks through the whole site, since it is usually for an item to add.
  const chosenOnly = listed?.siteId === siteId && !filter.search ? listed?.ids : undefined;
  const isLocked = detail?.openCycle !== undefined;
  const canChoose = siteId !== undefined && !isLocked;
  useLeaveGuard(form.hasUnsavedChanges);

  function switchList(): void {
    setListed(chosenOnly ? undefined : { siteId, ids: memberIds });
    if (!chosenOnly) setFilter({ sort: filter.sort });
  }

  const fields = <LotFields form={form} review={review} sites={sites} />;
  return (
    <Screen
      title={title}
      subtitle={detail?.siteName}
      scroll={!canChoose}
      width="table"
      footer={<LotEditorFooter form={form} review={review} />}
      testID="lot-editor"
    >
      {canChoose ? (
        <EquipmentBrowser
          scope={chosenOnly ? { ids: chosenOnly } : { siteId }}
          filterState={[filter, setFilter]}
          selection={{ ids, onChange: (chosen) => form.setValues({ memberIds: [...chosen] }) }}
          header={
            <>
              {fields}
              <View>
                <SectionTitle
                  title={t('lots.columns.members')}
                  action={
                    <Button
                      variant="plain"
                      label={t(chosenOnly ? 'lots.editor.wholeSite' : 'lots.editor.chosen')}
                      disabled={!chosenOnly && memberIds.length === 0}
                      testID="switch-members"
                      onPress={switchList}
                    />
                  }
                />
                <Text variant="caption" tone="secondary">
                  {t('lots.editor.rule')}
                </Text>
              </View>
            </>
          }
        />
      ) : (
        <>
          {fields}
          <Callout message={t(isLocked ? 'lots.editor.locked' : 'lots.editor.chooseSite')} />
        </>
      )}
    </Screen>
  );
}
