import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ImportPlan } from '@hei/register';
import { Text, Tiles } from '../../components';

const ACTION_TONES = { create: 'pass', update: 'primary', unchanged: undefined } as const;
const PLACE_COUNTS = ['newSites', 'newAreas', 'changedAreas'] as const;
const ADDED_COUNTS = ['inspections', 'faults', 'lots', 'customFields'] as const;

export function ImportCounts({ plan: { counts, places, added } }: { plan: ImportPlan }): ReactElement {
  const { t } = useTranslation();
  const placeNotes = PLACE_COUNTS.filter((kind) => places[kind] > 0).map((kind) =>
    t(`importScreen.${kind}`, { count: places[kind] }),
  );
  const addedNotes = ADDED_COUNTS.filter((kind) => added[kind] > 0).map((kind) =>
    t(`importScreen.added.${kind}`, { count: added[kind] }),
  );
  return (
    <>
      <Tiles
        tiles={(['create', 'update', 'unchanged'] as const).map((action) => ({
          label: t(`importScreen.action.${action}`),
          value: counts[action],
          tone: counts[action] > 0 ? ACTION_TONES[action] : undefined,
          testID: `import-${action}`,
        }))}
      />
      {placeNotes.length > 0 && (
        <Text centred tone="secondary" testID="import-places">
          {placeNotes.join(' · ')}
        </Text>
      )}
      {addedNotes.length > 0 && (
        <Text centred tone="secondary" testID="import-added">
          {addedNotes.join(' · ')}
        </Text>
      )}
    </>
  );
}
