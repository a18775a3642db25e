import { DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';
import { DARK, LIGHT, type Colors } from './colors';
import { FONT } from './typography';

export interface Theme {
  dark: boolean;
  colors: Colors;
  paper: MD3Theme;
  navigation: NavigationTheme;
}

function themeOf(dark: boolean, colors: Colors, base: MD3Theme): Theme {
  const { page, card, border, text, primary } = colors;
  return {
    dark,
    colors,
    paper: {
      ...base,
      fonts: configureFonts({ config: { fontFamily: FONT.regular } }),
      colors: {
        ...base.colors,
        primary: primary.text,
        background: page,
        surface: card,
        onSurface: text,
        inverseSurface: text,
        inverseOnSurface: card,
        backdrop: colors.backdrop,
      },
    },
    navigation: {
      dark,
      fonts: DefaultTheme.fonts,
      colors: { primary: primary.text, background: page, card, text, border, notification: colors.fail.fill },
    },
  };
}

export const LIGHT_THEME = themeOf(false, LIGHT, MD3LightTheme);
export const DARK_THEME = themeOf(true, DARK, MD3DarkTheme);
