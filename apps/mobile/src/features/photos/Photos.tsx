import { MAX_PHOTOS } from '@hei/shared';
import { useLayoutEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Callout, IconButton, Row, Stack } from '../../components';
import { SPACE } from '../../theme';
import { Photo } from './Photo';
import type { PhotoSource } from './photo-source.types';

/** Thumbnails that open large. With no photos it draws nothing. */
export function Photos({
  hashes = [],
  onChange,
}: {
  hashes: readonly string[] | undefined;
  /** Gives each photo a button that removes it. */
  onChange?(hashes: string[]): unknown;
}): ReactElement | null {
  const { t } = useTranslation();
  if (hashes.length === 0) return null;
  return (
    <Row>
      {hashes.map((hash) => (
        <Stack key={hash} gap="xs" style={styles.photo}>
          <Photo hash={hash} />
          {onChange && (
            <IconButton
              icon="trash-outline"
              tone="fail"
              label={t('photos.remove')}
              onPress={() => onChange(hashes.filter((other) => other !== hash))}
            />
          )}
        </Stack>
      ))}
    </Row>
  );
}

interface FieldProps {
  value: readonly string[] | undefined;
  onChange(hashes: string[]): unknown;
  /** From the screen's one `usePhotoSource`. */
  capture: PhotoSource['capture'];
  label?: string;
  /** Goes on the add button. */
  testID?: string;
}

export function AddPhotoButton(props: FieldProps & { iconOnly?: boolean }): ReactElement {
  const { value = [], onChange, capture, label, iconOnly, testID } = props;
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

  const isFull = value.length >= MAX_PHOTOS;
  const button = {
    icon: 'camera-outline',
    label: isFull ? t('photos.tooMany', { max: MAX_PHOTOS }) : (label ?? t('photos.add')),
    disabled: !capture || isFull,
    testID,
    onPress: add,
  } as const;
  return iconOnly ? (
    <IconButton {...button} />
  ) : (
    <Button variant="plain" busy={isAdding} style={styles.button} {...button} />
  );
}

export function PhotosField(props: FieldProps): ReactElement {
  return (
    <Stack gap="xs">
      <Photos hashes={props.value} onChange={props.onChange} />
      <AddPhotoButton {...props} />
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
  button: { alignSelf: 'flex-start', marginLeft: -SPACE.sm, paddingHorizontal: SPACE.sm },
});
