import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, Card, Heading, Row, Stack, Text } from '../../components';
import { useCovered } from '../../hooks/useCovered';
import { navigationRef } from '../../navigation/navigation-ref';
import { SPACE, useTheme } from '../../theme';
import { Spotlight } from './Spotlight';
import { cardArea, spotlightOn } from './tutorial-layout';
import type { TutorialStep } from './tutorial-steps';
import { useTargetBox } from './useTargetBox';

export function TutorialOverlay({ steps, onEnd }: { steps: TutorialStep[]; onEnd(): void }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isCovered = useCovered();
  const [index, setIndex] = useState(0);
  const step = steps[index] as TutorialStep;
  const isLast = index === steps.length - 1;
  const spot = spotlightOn(useTargetBox(step.name), window);
  const title = t(`tutorial.steps.${step.name}.title`);
  useEffect(() => {
    step.open();
    // A browser's Back changes the screen beneath the tour.
    return navigationRef.addListener('state', () => step.open());
  }, [step]);

  return (
    <Modal
      visible={!isCovered}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onEnd}
    >
      <Spotlight box={spot ?? { x: window.width / 2, y: window.height / 2, width: 0, height: 0 }} />
      <View style={[styles.area, cardArea(spot, window, insets, window.fontScale)]}>
        <Card testID="tutorial-step" style={[styles.card, { borderColor: colors.outline }]}>
          <ScrollView tabIndex={0} style={styles.words}>
            <Stack gap="xs" aria-live="polite">
              <Text variant="label" tone="secondary">
                {t('tutorial.position', { step: index + 1, total: steps.length })}
              </Text>
              <Heading>{title}</Heading>
              <Text>{t(`tutorial.steps.${step.name}.message`)}</Text>
            </Stack>
          </ScrollView>
          <Row style={styles.buttons}>
            {!isLast && (
              <Button
                variant="plain"
                label={t('tutorial.skip')}
                testID="tutorial-skip"
                style={styles.skip}
                onPress={onEnd}
              />
            )}
            {index > 0 && (
              <Button
                variant="outlined"
                label={t('common.back')}
                testID="tutorial-back"
                onPress={() => setIndex(index - 1)}
              />
            )}
            <Button
              label={t(isLast ? 'tutorial.finish' : 'tutorial.next')}
              testID="tutorial-next"
              onPress={isLast ? onEnd : () => setIndex(index + 1)}
            />
          </Row>
        </Card>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  area: { position: 'absolute', paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
  card: { maxHeight: '100%', borderWidth: 1 },
  words: { flexGrow: 0, outlineWidth: 0, outlineStyle: 'solid' },
  buttons: { justifyContent: 'flex-end' },
  skip: { marginRight: 'auto', marginLeft: -SPACE.sm, paddingHorizontal: SPACE.sm },
});
