import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { corners, tones } from '../../theme';

const ICON_OF_ROLE = {
  brand: 'bottle-tonic-outline',
  wholesaler: 'truck-outline',
  salon: 'content-cut',
};

export function IconTile({ icon, tone = 'accent', size = 44 }) {
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor: tones[tone].tint }]}>
      <Icon name={icon} size={size / 2 + 2} color={tones[tone].text} />
    </View>
  );
}

export function RoleIcon({ role, size }) {
  return <IconTile icon={ICON_OF_ROLE[role]} size={size} />;
}

const styles = StyleSheet.create({
  tile: { borderRadius: corners.md, alignItems: 'center', justifyContent: 'center' },
});
