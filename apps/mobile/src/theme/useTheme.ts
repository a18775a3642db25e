import { createContext, useContext } from 'react';
import { LIGHT_THEME, type Theme } from './themes';

// A context, so that a long list does not hold one system listener for each piece of text.
export const ThemeContext = createContext<Theme>(LIGHT_THEME);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
