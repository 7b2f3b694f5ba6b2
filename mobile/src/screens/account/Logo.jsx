import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme';

// The app's icon, a bridge, on its grid of 108.
const UNIT = 56 / 108;
const STROKE = 7 * UNIT;

const box = (x, y, width, height) => ({
  position: 'absolute',
  left: x * UNIT,
  top: y * UNIT,
  width: width * UNIT,
  height: height * UNIT,
});

const BEAMS = [
  box(18.5, 38.5, 71, 7),
  box(20.5, 38.5, 7, 39),
  box(80.5, 38.5, 7, 39),
  box(34.5, 38.5, 7, 13),
  box(66.5, 38.5, 7, 13),
];

export function Logo() {
  return (
    <View aria-hidden style={styles.tile}>
      <View style={styles.arch} />
      {BEAMS.map((beam, index) => (
        <View key={index} style={[styles.beam, beam]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 108 * UNIT,
    height: 108 * UNIT,
    borderRadius: 24 * UNIT,
    backgroundColor: colors.accent,
  },
  beam: { borderRadius: STROKE, backgroundColor: colors.onStrong },
  arch: {
    ...box(20.5, 38.5, 67, 35),
    borderColor: colors.onStrong,
    borderWidth: STROKE,
    borderBottomWidth: 0,
    borderTopLeftRadius: 33.5 * UNIT,
    borderTopRightRadius: 33.5 * UNIT,
  },
});
