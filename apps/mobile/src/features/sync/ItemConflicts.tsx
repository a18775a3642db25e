import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { listItemConflicts } from '@hei/register';
import { Button, Callout, Row } from '../../components';
import { useRegisterQuery } from '../../hooks/useRegisterQuery';
import { ConflictCard } from './ConflictCard';

/** For an item's screen, where the schedule may not follow from the values shown. With no conflict it draws nothing. */
export function ItemConflicts({ equipmentId }: { equipmentId: string }): ReactElement | null {
  const { t } = useTranslation();
  const { data: conflicts = [] } = useRegisterQuery(listItemConflicts, equipmentId);
  // Folded at first, so that the due date stays in view on a phone.
  const [isShown, setIsShown] = useState(false);
  if (conflicts.length === 0) return null;
  return (
    <>
      <Callout
        tone="warning"
        title={t('conflicts.onItem.title', { count: conflicts.length })}
        message={t('conflicts.onItem.message')}
        testID="open-conflicts"
      >
        <Row>
          <Button
            variant="outlined"
            aria-expanded={isShown}
            label={t(isShown ? 'conflicts.onItem.hide' : 'conflicts.onItem.show')}
            testID="compare-conflicts"
            onPress={() => setIsShown(!isShown)}
          />
        </Row>
      </Callout>
      {isShown && conflicts.map((conflict) => <ConflictCard key={conflict.id} conflict={conflict} />)}
    </>
  );
}
