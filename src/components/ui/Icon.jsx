import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { usePalette } from '../../theme';

export function Icon({ name, size = 20, tone = 'text' }) {
  return <MaterialCommunityIcons name={name} size={size} color={usePalette()[tone]} aria-hidden />;
}
