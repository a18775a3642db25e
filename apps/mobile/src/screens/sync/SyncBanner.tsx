import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Tappable, Text } from '../../components';
import { useIsSynchronised, useSync } from '../../hooks/useSync';
import { navigationRef } from '../../navigation/navigation-ref';
import { SPACE, useTheme } from '../../theme';
import { syncNotice } from '../../features/sync/sync-notice';

const SLOW_MS = 2000;

function useHasLasted(isGoing: boolean): boolean {
  const [hasLasted, setHasLasted] = useState(false);
  useEffect(() => {
    if (!isGoing) return undefined;
    const timer = setTimeout(() => setHasLasted(true), SLOW_MS);
    return () => {
      clearTimeout(timer);
      setHasLasted(false);
    };
  }, [isGoing]);
  return hasLasted;
}

function Banner(): ReactElement | null {
  const { colors } = useTheme();
  const { status, unsent } = useSync();
  const notice = syncNotice(status, unsent, useHasLasted(status.phase !== 'idle'));
  if (!notice) return null;

  const tone = colors[notice.tone];
  // The light theme's warning fill is too near red to tell from a failure.
  const [fill, onFill] = notice.tone === 'warning' ? [tone.tint, tone.text] : [tone.fill, tone.onFill];
  return (
    // A count that runs would be read out without end.
    <View role="banner" aria-live={notice.icon === 'sync' ? 'off' : 'polite'}>
      <Tappable
        testID="sync-banner"
        style={[styles.banner, { backgroundColor: fill, borderColor: colors.sheen }]}
        onPress={() => navigationRef.navigate('Sync', undefined, { pop: true })}
      >
        <Icon name={notice.icon} color={onFill} />
        <Text variant="strong" style={[styles.text, { color: onFill }]}>
          {notice.headline}
        </Text>
        <Icon name="chevron-forward" color={onFill} />
      </Tappable>
    </View>
  );
}

export function SyncBanner(): ReactElement | null {
  return useIsSynchronised() ? <Banner /> : null;
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.xs,
    borderBottomWidth: 1,
    outlineOffset: -4,
  },
  text: { flexShrink: 1 },
});
