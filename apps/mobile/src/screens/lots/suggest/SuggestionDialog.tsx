import type { SuggestedLot } from '@hei/register';
import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Dialog, Text } from '../../../components';
import { ItemRows } from '../detail/ItemRows';
import { membersInWords, savingInWords } from './SuggestionRows';

interface Props {
  suggestion: SuggestedLot;
  onAccept(): void;
  onClose(): void;
}

export function SuggestionDialog({ suggestion, onAccept, onClose }: Props): ReactElement | null {
  const { t } = useTranslation();
  // A member's row opens that item, which the dialog must not cover.
  if (!useIsFocused()) return null;
  return (
    <Dialog
      large
      title={suggestion.lot.name}
      onDismiss={onClose}
      testID="suggestion"
      actions={
        <>
          <Button variant="plain" label={t('common.cancel')} onPress={onClose} />
          <Button label={t('lots.suggest.accept')} needs="manage-lots" testID="accept-lot" onPress={onAccept} />
        </>
      }
    >
      <Text tone="secondary">{membersInWords(suggestion)}</Text>
      <Text>{savingInWords(suggestion)}</Text>
      <ItemRows filter={{ ids: suggestion.lot.memberIds }} />
    </Dialog>
  );
}
