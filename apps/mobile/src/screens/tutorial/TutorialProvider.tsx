import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { listEquipment } from '@hei/register';
import { Button, Dialog, Text } from '../../components';
import { useMode } from '../../hooks/useMode';
import { useRegister } from '../../hooks/useRegister';
import { TutorialContext } from '../../hooks/useTutorial';
import { openTab } from '../../navigation/navigation-ref';
import { tutorialSteps, type TutorialStep } from './tutorial-steps';
import { TutorialOverlay } from './TutorialOverlay';

export function TutorialProvider({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const register = useRegister();
  const { mode, tutorialDone, updateConfig } = useMode();
  const [isOffered, setIsOffered] = useState(mode === 'evaluation' && !tutorialDone);
  const [steps, setSteps] = useState<TutorialStep[]>();

  const tutorial = useMemo(
    () => ({
      async start() {
        const page = await listEquipment(register, {}).catch(() => undefined);
        setIsOffered(false);
        setSteps(tutorialSteps(page?.items.find(({ due }) => due)?.equipment.id));
      },
    }),
    [register],
  );

  function end(): void {
    if (steps) openTab('Home');
    setIsOffered(false);
    setSteps(undefined);
    // If the flag cannot be saved, the worst is one more offer.
    updateConfig({ tutorialDone: true }).catch(() => undefined);
  }

  return (
    <TutorialContext value={tutorial}>
      {children}
      {isOffered && (
        <Dialog
          isTopmost
          title={t('tutorial.offer.title')}
          testID="tutorial-offer"
          onDismiss={end}
          actions={
            <>
              <Button variant="plain" label={t('tutorial.offer.decline')} testID="tutorial-decline" onPress={end} />
              <Button label={t('tutorial.offer.start')} testID="tutorial-start" onPress={tutorial.start} />
            </>
          }
        >
          <Text>{t('tutorial.offer.message')}</Text>
        </Dialog>
      )}
      {steps && <TutorialOverlay steps={steps} onEnd={end} />}
    </TutorialContext>
  );
}
