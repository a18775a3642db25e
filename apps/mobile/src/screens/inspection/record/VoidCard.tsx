import { voidInspection } from '@hei/register';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card } from '../../../components';
import { SignedNoteForm } from '../../../features/people/SignedNoteForm';

export function VoidCard({ inspectionId }: { inspectionId: string }): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const title = t('inspection.void.action');
  if (!isOpen)
    return <Button variant="plain" tone="fail" label={title} testID="void" onPress={() => setIsOpen(true)} />;
  return (
    <Card title={title}>
      <SignedNoteForm
        autoFocus
        tone="fail"
        label={t('inspection.void.reason')}
        hint={t('inspection.void.explanation')}
        submitLabel={t('inspection.void.confirm')}
        savedMessage={t('inspection.void.done')}
        save={(register, reason, options) => voidInspection(register, inspectionId, reason, options)}
      >
        <Button variant="plain" label={t('inspection.void.keep')} onPress={() => setIsOpen(false)} />
      </SignedNoteForm>
    </Card>
  );
}
