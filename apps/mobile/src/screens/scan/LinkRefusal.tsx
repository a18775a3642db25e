import { listEquipment } from '@hei/register';
import type { Problem } from '@hei/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ProblemsCallout } from '../../components';
import { SKIP, useRegisterQuery } from '../../hooks/useRegisterQuery';
import { HolderRows } from '../../features/tags/HolderRows';

/** Why a tag was not linked, with a way to the equipment that holds it. */
export function LinkRefusal({ problems }: { problems: Problem[] }): ReactElement {
  const { t } = useTranslation();
  const ids = problems.flatMap(({ relatedId }) => relatedId ?? []);
  const holders = useRegisterQuery(listEquipment, ids.length > 0 ? { ids } : SKIP).data?.items ?? [];
  return (
    <>
      <ProblemsCallout title={t('scan.link.refused')} problems={problems} />
      {holders.length > 0 && <HolderRows holders={holders} />}
    </>
  );
}
