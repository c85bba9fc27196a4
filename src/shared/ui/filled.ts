import { StyleSheet, type ViewStyle } from 'react-native';
import { weakMapMemoize } from 'reselect';

/** Made once for each colour. The web turns it into classes, which cost less than inline styles. */
export const filled = weakMapMemoize(
  (color: string): ViewStyle =>
    StyleSheet.create({ box: { backgroundColor: color, borderColor: color } }).box,
);
