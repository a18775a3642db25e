import { useCallback, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/Button';
import { Dialog } from '../components/Dialog';
import { Text } from '../components/Text';
import { ConfirmContext, type Confirm, type Question } from '../hooks/useConfirm';

export function ConfirmProvider({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const [question, setQuestion] = useState<Question>();
  const resolvePending = useRef<(agreed: boolean) => void>(undefined);

  const confirm = useCallback<Confirm>((next) => {
    resolvePending.current?.(false);
    setQuestion(next);
    return new Promise((resolve) => (resolvePending.current = resolve));
  }, []);

  function answer(agreed: boolean): void {
    setQuestion(undefined);
    resolvePending.current?.(agreed);
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      {question && (
        <Dialog
          isTopmost
          title={question.title}
          testID="confirm-dialog"
          onDismiss={() => answer(false)}
          actions={
            <>
              <Button
                variant="outlined"
                label={question.cancelLabel ?? t(question.confirmLabel ? 'common.cancel' : 'common.ok')}
                testID="confirm-cancel"
                onPress={() => answer(false)}
              />
              {question.confirmLabel && (
                <Button
                  tone={question.destructive ? 'fail' : 'primary'}
                  label={question.confirmLabel}
                  testID="confirm-accept"
                  onPress={() => answer(true)}
                />
              )}
            </>
          }
        >
          <Text>{question.message}</Text>
        </Dialog>
      )}
    </ConfirmContext>
  );
}
