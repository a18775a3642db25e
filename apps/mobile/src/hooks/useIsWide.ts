import { useWindowDimensions } from 'react-native';
import { WIDE } from '../theme';

export function useIsWide(): boolean {
  return useWindowDimensions().width >= WIDE;
}
