import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Callout, IconButton, ProblemsCallout, Row } from '../../components';
import { useCommand } from '../../hooks/useCommand';
import { CameraView, takePhoto } from '../../platform/camera';
import { FullScreen } from './FullScreen';

export function CameraSheet({ onFinish }: { onFinish(jpeg: Uint8Array | undefined): void }): ReactElement {
  const { t } = useTranslation();
  const camera = useRef<CameraView>(null);
  const [isReady, setIsReady] = useState(false);
  const [torch, setTorch] = useState(false);
  const [cause, setCause] = useState<string>();
  const { run, pending, problems } = useCommand({ inline: true });
  const cancel = (): void => onFinish(undefined);

  async function shoot(): Promise<void> {
    const outcome = await run(() => takePhoto(camera.current as CameraView));
    if (outcome.ok) onFinish(outcome.value);
  }

  return (
    <FullScreen
      label={t('photos.take')}
      onDismiss={cancel}
      controls={
        <>
          {cause !== undefined && <Callout alert tone="fail" message={t('photos.cameraFailed', { cause })} />}
          <ProblemsCallout problems={problems} />
          <Row>
            <Button variant="plain" label={t('common.cancel')} onPress={cancel} />
            <Button
              icon="camera"
              label={t('photos.take')}
              disabled={!isReady}
              busy={pending}
              testID="take-photo"
              style={styles.shutter}
              onPress={shoot}
            />
            <IconButton
              icon={torch ? 'flashlight' : 'flashlight-outline'}
              label={t(torch ? 'photos.torchOff' : 'photos.torchOn')}
              onPress={() => setTorch(!torch)}
            />
          </Row>
        </>
      }
    >
      <CameraView
        ref={camera}
        enableTorch={torch}
        style={StyleSheet.absoluteFill}
        onCameraReady={() => setIsReady(true)}
        onMountError={({ message }) => setCause(message)}
      />
    </FullScreen>
  );
}

const styles = StyleSheet.create({ shutter: { flexGrow: 1, minHeight: 64 } });
