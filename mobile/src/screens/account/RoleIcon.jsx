import { IconTile } from '../../components/IconTile';

const ICON_OF_ROLE = {
  brand: 'bottle-tonic-outline',
  wholesaler: 'truck-outline',
  salon: 'content-cut',
};

export function RoleIcon({ role, size }) {
  return <IconTile icon={ICON_OF_ROLE[role]} size={size} />;
}
