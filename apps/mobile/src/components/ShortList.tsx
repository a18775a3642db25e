import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Divided } from './Layout';

const SHOWN_AT_FIRST = 5;

/** Rows with hairlines, of which only the first few show until the rest are asked for. */
export function ShortList({
  children,
  limit = SHOWN_AT_FIRST,
}: {
  children: ReactElement[];
  limit?: number;
}): ReactElement {
  const { t } = useTranslation();
  const [showsAll, setShowsAll] = useState(false);
  const isCut = !showsAll && children.length > limit + 1;
  return (
    <Divided>
      {isCut ? children.slice(0, limit) : children}
      {isCut && (
        <Button
          variant="plain"
          label={t('equipment.showAll', { count: children.length })}
          onPress={() => setShowsAll(true)}
        />
      )}
    </Divided>
  );
}
