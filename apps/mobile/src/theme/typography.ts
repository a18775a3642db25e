import { Platform, type TextStyle } from 'react-native';

export const FONT = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  heavy: 'Inter_800ExtraBold',
} as const;

/** A phone scales text by its own setting. A browser only does so for sizes in rem, which the style types omit. */
export function scalable(points: number): number {
  return Platform.OS === 'web' ? (`${points / 16}rem` as unknown as number) : points;
}

function face(fontFamily: string, size: number, lineHeight: number): TextStyle {
  return { fontFamily, fontSize: scalable(size), lineHeight: scalable(lineHeight) };
}

export const TYPE = {
  count: face(FONT.heavy, 26, 32),
  title: face(FONT.bold, 22, 28),
  heading: face(FONT.bold, 17, 24),
  strong: face(FONT.semibold, 15, 22),
  body: face(FONT.regular, 15, 22),
  label: face(FONT.semibold, 13, 18),
  caption: face(FONT.regular, 13, 18),
  badge: face(FONT.semibold, 11, 16),
  // Below 16, Safari zooms the page when a field takes the focus.
  input: { fontFamily: FONT.regular, fontSize: scalable(16) },
} satisfies Record<string, TextStyle>;
