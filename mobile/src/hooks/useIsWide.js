import { useWindowDimensions } from 'react-native';
import { widths } from '../theme';

export const useIsWide = () => useWindowDimensions().width >= widths.sidebarFrom;
