import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { colors } from '../theme';

/** Decoration only: the control around it carries the label. Write `name` out whole, in quotes. */
export function Icon({ name, size = 22, color = colors.quiet }) {
  return <MaterialDesignIcons name={name} size={size} color={color} aria-hidden />;
}
