import { StyleSheet, View } from 'react-native';
import { corners, tones, TOUCH } from '../theme';
import { Icon } from './Icon';

export function IconTile({ icon, tone = 'accent', size = TOUCH }) {
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor: tones[tone].tint }]}>
      <Icon name={icon} size={size / 2 + 2} color={tones[tone].text} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { borderRadius: corners.md, alignItems: 'center', justifyContent: 'center' },
});
