import { useWindowDimensions } from 'react-native';
import { FITTED_FONT_SCALE } from '@/theme';

/** Whether the phone's text is so large that what sits side by side should be stacked. */
export const useLargeText = () => useWindowDimensions().fontScale > FITTED_FONT_SCALE;
