import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Callout, Card, Heading, IconCircle, Text, type IconName } from '../../components';
import { haptic } from '../../platform/haptics';
import { nfc } from '../../platform/nfc';
import { SPACE, type Tone } from '../../theme';
import type { ReaderPhase } from './scan-machine';
import type { TagReader } from './useTagReader';

type ShownPhase = Exclude<ReaderPhase, 'paused' | 'resting' | 'no-reader' | 'no-hardware'>;

const LOOKS: Record<ShownPhase, { icon: IconName; tone: Tone }> = {
  starting: { icon: 'radio-outline', tone: 'neutral' },
  listening: { icon: 'radio', tone: 'primary' },
  'switched-off': { icon: 'power', tone: 'warning' },
  cancelled: { icon: 'pause', tone: 'neutral' },
  'timed-out': { icon: 'time-outline', tone: 'warning' },
  busy: { icon: 'hourglass-outline', tone: 'warning' },
  'tag-lost': { icon: 'hand-left-outline', tone: 'fail' },
  'wrong-tag': { icon: 'card-outline', tone: 'fail' },
  unreadable: { icon: 'help', tone: 'fail' },
  failed: { icon: 'alert', tone: 'fail' },
};

function NextStep({ reader: { machine }, phase }: { reader: TagReader; phase: ShownPhase }): ReactElement {
  const { t } = useTranslation();
  const openSettings = nfc?.openSettings;
  if (phase === 'starting' || phase === 'listening') {
    return <Button variant="plain" label={t('scan.actions.stop')} onPress={() => machine.cancel()} />;
  }
  if (phase === 'switched-off' && openSettings) {
    return <Button icon="settings-outline" label={t('scan.actions.settings')} onPress={openSettings} />;
  }
  return <Button icon="radio" label={t('scan.actions.again')} onPress={() => machine.scan()} />;
}

function PhaseCard({ reader, phase }: { reader: TagReader; phase: ShownPhase }): ReactElement {
  const { t } = useTranslation();
  const { icon, tone } = LOOKS[phase];
  useEffect(() => void (tone === 'fail' && haptic('error')), [tone]);
  return (
    <Card testID={`reader-${phase}`}>
      <View aria-live="polite" style={styles.status}>
        <IconCircle name={icon} tone={tone} size={80} />
        <Heading centred>{t(`scan.reader.${phase}.title`)}</Heading>
        <Text centred tone="secondary">
          {t(`scan.reader.${phase}.message`)}
        </Text>
      </View>
      <NextStep reader={reader} phase={phase} />
    </Card>
  );
}

/** What the phone's reader is doing, or why it is not, and what to do next. */
export function ReaderStatus({ reader }: { reader: TagReader }): ReactElement {
  const { t } = useTranslation();
  const { machine, phase } = reader;
  if (phase === 'no-reader' || phase === 'no-hardware') {
    return <Callout title={t(`scan.reader.${phase}.title`)} message={t(`scan.reader.${phase}.message`)} />;
  }
  if (phase === 'resting') {
    return (
      <Button
        variant="outlined"
        icon="radio"
        label={t('scan.actions.start')}
        testID="scan-again"
        onPress={() => machine.scan()}
      />
    );
  }
  return <PhaseCard reader={reader} phase={phase === 'paused' ? 'starting' : phase} />;
}

const styles = StyleSheet.create({ status: { alignItems: 'center', gap: SPACE.sm, paddingTop: SPACE.sm } });
