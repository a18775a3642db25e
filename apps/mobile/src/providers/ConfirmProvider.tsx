import { useCallback, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_NOTE_LENGTH } from '@hei/shared';
import { Button } from '../components/Button';
import { Dialog } from '../components/Dialog';
import { ChoiceField } from '../components/fields/Choices';
import { TextField } from '../components/fields/TextField';
import { Text } from '../components/Text';
import { AskContext, type Ask, type Question } from '../hooks/useConfirm';
import { discardQuestion } from '../hooks/useLeaveGuard';

function QuestionDialog({ question, onAnswer }: { question: Question; onAnswer(answer?: string): void }): ReactElement {
  const { t } = useTranslation();
  const [{ value, error }, setAnswer] = useState<{ value: string; error?: string }>({ value: '' });
  const [isLeaving, setLeaving] = useState(false);
  const { field } = question;
  const binding = { value, error, testID: 'confirm-answer', onChange: (next: string) => setAnswer({ value: next }) };

  function accept(): void {
    if (!field || value.trim()) onAnswer(value.trim());
    else setAnswer({ value, error: t(field.options ? 'validation.choose' : 'validation.required') });
  }

  function decline(): void {
    if (value.trim() && !field?.options) setLeaving(true);
    else onAnswer();
  }

  if (isLeaving) {
    const leaveOrStay = (answer?: string): void => (answer === undefined ? setLeaving(false) : onAnswer());
    return <QuestionDialog question={discardQuestion()} onAnswer={leaveOrStay} />;
  }
  return (
    <Dialog
      isTopmost
      title={question.title}
      testID="confirm-dialog"
      onDismiss={decline}
      actions={
        <>
          <Button
            variant="outlined"
            label={question.cancelLabel ?? t(question.confirmLabel ? 'common.cancel' : 'common.ok')}
            testID="confirm-cancel"
            onPress={decline}
          />
          {question.confirmLabel && (
            <Button
              tone={question.destructive ? 'fail' : 'primary'}
              label={question.confirmLabel}
              testID="confirm-accept"
              onPress={accept}
            />
          )}
        </>
      }
    >
      <Text>{question.message}</Text>
      {field?.options && <ChoiceField {...field} {...binding} options={field.options} minWidth={240} />}
      {field && !field.options && (
        <TextField autoFocus maxLength={MAX_NOTE_LENGTH} onSubmitEditing={accept} {...field} {...binding} />
      )}
    </Dialog>
  );
}

export function ConfirmProvider({ children }: { children: ReactNode }): ReactElement {
  const [{ question, asked }, setOpen] = useState<{ question?: Question; asked: number }>({ asked: 0 });
  const resolvePending = useRef<(answer?: string) => void>(undefined);

  const ask = useCallback<Ask>((next) => {
    resolvePending.current?.();
    setOpen((last) => ({ question: next, asked: last.asked + 1 }));
    return new Promise((resolve) => (resolvePending.current = resolve));
  }, []);

  function close(answer?: string): void {
    setOpen({ asked });
    resolvePending.current?.(answer);
  }

  return (
    <AskContext value={ask}>
      {children}
      {question && <QuestionDialog key={asked} question={question} onAnswer={close} />}
    </AskContext>
  );
}
