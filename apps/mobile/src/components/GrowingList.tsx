import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Divided } from '.';

const AT_FIRST = 5;
const AT_EACH_TAP = 50;

/** Shows the first few of what may be thousands, and more on request. */
export function GrowingList<Item>({
  items,
  children,
}: {
  items: readonly Item[];
  children(item: Item): ReactElement;
}): ReactElement {
  const { t } = useTranslation();
  const [shown, setShown] = useState(AT_FIRST);
  return (
    <>
      <Divided>{items.slice(0, shown).map(children)}</Divided>
      {items.length > shown && (
        <Button
          variant="plain"
          label={t('importScreen.showMore', { count: items.length - shown })}
          onPress={() => setShown(shown + AT_EACH_TAP)}
        />
      )}
    </>
  );
}
