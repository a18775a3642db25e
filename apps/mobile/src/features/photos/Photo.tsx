import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';
import { readSoundPhoto } from '@hei/register';
import { Button, Callout, Tappable } from '../../components';
import { usePhotoDownload } from '../../hooks/usePhotoDownload';
import { photoStore } from '../../platform/photos';
import { RADIUS, useTheme } from '../../theme';
import { FullScreen } from './FullScreen';

/** A thumbnail that opens large. One taken on another device is downloaded when it is first shown. */
export function Photo({ hash, whole }: { hash: string; whole?: boolean }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const download = usePhotoDownload();
  const [isLarge, setIsLarge] = useState(false);
  const {
    data: uri,
    error,
    refetch,
  } = useQuery({
    queryKey: ['photo', hash],
    async queryFn() {
      if (!(await readSoundPhoto(photoStore, hash))) {
        if (download) await download(hash);
        else if (await photoStore.has(hash)) throw new Error(t('photos.spoiled'));
      }
      const found = await photoStore.displayUri(hash);
      if (!found) throw new Error(t('photos.notOnDevice'));
      return found;
    },
  });
  const frame = [styles.frame, { backgroundColor: colors.neutral.tint }];
  const close = (): void => setIsLarge(false);

  if (!uri && error) {
    return (
      <Callout tone="neutral" title={t('photos.unavailable')} message={error.message} testID="photo-unavailable">
        {download && <Button variant="outlined" icon="refresh" label={t('common.retry')} onPress={refetch} />}
      </Callout>
    );
  }
  if (!uri) {
    return (
      <View style={frame}>
        <ActivityIndicator aria-label={t('photos.loading')} color={colors.primary.text} />
      </View>
    );
  }
  return (
    <>
      <Tappable aria-label={t('photos.enlarge')} testID="photo" style={frame} onPress={() => setIsLarge(true)}>
        <Image
          aria-hidden
          source={{ uri }}
          resizeMethod="resize"
          resizeMode={whole ? 'contain' : 'cover'}
          style={styles.image}
        />
      </Tappable>
      {isLarge && (
        <FullScreen
          label={t('photos.title')}
          onDismiss={close}
          controls={<Button variant="outlined" label={t('photos.close')} style={styles.close} onPress={close} />}
        >
          <Image aria-label={t('photos.title')} source={{ uri }} resizeMode="contain" style={styles.image} />
        </FullScreen>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  frame: { width: 128, height: 96, justifyContent: 'center', borderRadius: RADIUS.control, overflow: 'hidden' },
  image: { width: '100%', height: '100%' },
  close: { alignSelf: 'center', minWidth: 200 },
});
