import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { scalable, SPACE, useTheme, type Tone } from '../theme';
import { Card } from './Card';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Tile {
  label: string;
  /** A number is shown large. */
  value: number | string;
  note?: string;
  tone?: Tone;
  onPress?(): void;
  /** Its value has this with `-value` added. */
  testID?: string;
}

function TileView({ label, value, note, tone, onPress, testID }: Tile): ReactElement {
  const { colors } = useTheme();
  const style = [styles.tile, { borderColor: colors.border }];
  const content = (
    <>
      <Text
        centred
        variant={typeof value === 'number' ? 'count' : 'heading'}
        tone={tone}
        testID={testID && `${testID}-value`}
      >
        {value}
      </Text>
      <Text centred variant="label" tone="secondary">
        {label}
      </Text>
      {note !== undefined && (
        <Text centred variant="caption" tone={tone ?? 'secondary'}>
          {note}
        </Text>
      )}
    </>
  );
  return onPress ? (
    <Tappable onPress={onPress} testID={testID} style={style}>
      {content}
    </Tappable>
  ) : (
    <View testID={testID} style={style}>
      {content}
    </View>
  );
}

/** One card of figures, split by hairlines. */
export function Tiles({ tiles, testID }: { tiles: Tile[]; testID?: string }): ReactElement {
  return (
    <Card testID={testID} style={styles.card}>
      <View style={styles.tiles}>
        {tiles.map((tile) => (
          <TileView key={tile.label} {...tile} />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, overflow: 'hidden' },
  // Each tile draws its top and left edges, and the card clips the outer ones, however the tiles wrap.
  tiles: { flexDirection: 'row', flexWrap: 'wrap', marginTop: -1, marginLeft: -1 },
  tile: {
    flexGrow: 1,
    flexBasis: scalable(92),
    alignItems: 'center',
    gap: 2,
    paddingVertical: SPACE.lg,
    paddingHorizontal: SPACE.xs,
    borderTopWidth: 1,
    borderLeftWidth: 1,
    outlineOffset: -4,
  },
});
