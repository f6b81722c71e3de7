import { Platform } from 'react-native';

/** Props for a view. public/index.html tells the browser which touches scroll and which drag. */
export const touches = (touch: 'scroll' | 'drag') =>
  Platform.OS === 'web' && { dataSet: { touch } };
