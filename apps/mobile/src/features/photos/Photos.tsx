import { MAX_PHOTOS } from '@hei/shared';
import { useLayoutEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Callout, IconButton, Row, Stack } from '../../components';
import { SPACE } from '../../theme';
import { Photo } from './Photo';
import type { PhotoSource } from './photo-source.types';

/** Thumbnails that open large. With no photos it draws nothing. */
export function Photos({
  hashes = [],
  onRemove,
}: {
  hashes: readonly string[] | undefined;
  onRemove?(hash: string): void;
}): ReactElement | null {
  const { t } = useTranslation();
  if (hashes.length === 0) return null;
  return (
    <Row>
      {hashes.map((hash) => (
        <Stack key={hash} gap="xs" style={styles.photo}>
          <Photo hash={hash} />
          {onRemove && (
            <IconButton icon="trash-outline" tone="fail" label={t('photos.remove')} onPress={() => onRemove(hash)} />
          )}
        </Stack>
      ))}
    </Row>
  );
}

interface FieldProps {
  value: readonly string[] | undefined;
  onChange(hashes: string[]): void;
  /** From the screen's one `usePhotoSource`. */
  capture: PhotoSource['capture'];
  label?: string;
  /** Other buttons for the same row. */
  children?: ReactNode;
  /** Goes on the add button. */
  testID?: string;
}

export function PhotosField({ value = [], onChange, capture, label, children, testID }: FieldProps): ReactElement {
  const { t } = useTranslation();
  const [isAdding, setIsAdding] = useState(false);
  // The form can change while a large photo is being shrunk.
  const latest = useRef({ value, onChange });
  useLayoutEffect(() => void (latest.current = { value, onChange }));

  async function add(): Promise<void> {
    setIsAdding(true);
    await capture?.((hash) => latest.current.onChange([...new Set([...latest.current.value, hash])]));
    setIsAdding(false);
  }

  return (
    <Stack gap="xs">
      <Photos hashes={value} onRemove={(removed) => onChange(value.filter((hash) => hash !== removed))} />
      <Row gap="xs" style={styles.buttons}>
        {children}
        <Button
          variant="plain"
          icon="camera-outline"
          label={value.length < MAX_PHOTOS ? (label ?? t('photos.add')) : t('photos.tooMany', { max: MAX_PHOTOS })}
          disabled={!capture || value.length >= MAX_PHOTOS}
          busy={isAdding}
          testID={testID}
          style={styles.button}
          onPress={add}
        />
      </Row>
    </Stack>
  );
}

/** Goes once on each screen that takes photos: the camera while it is open, and the notice while it is not allowed. */
export function CameraAccess({ source: { overlay, reconsider } }: { source: PhotoSource }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {reconsider && (
        <Callout tone="warning" title={t('photos.deniedTitle')} message={t('photos.denied')} testID="camera-denied">
          <Row>
            <Button variant="outlined" label={t('photos.allow')} onPress={reconsider} />
          </Row>
        </Callout>
      )}
      {overlay}
    </>
  );
}

const styles = StyleSheet.create({
  photo: { maxWidth: '100%' },
  buttons: { marginHorizontal: -SPACE.sm },
  button: { paddingHorizontal: SPACE.sm },
});
