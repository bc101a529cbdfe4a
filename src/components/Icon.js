// A decorative icon. The control around it carries the label.
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { memo } from 'react';
import { useTheme } from '../contexts/ThemeContext';

export const Icon = memo(function Icon({ name, size = 22, tone = 'text', color }) {
  const theme = useTheme();
  return <MaterialCommunityIcons name={name} size={size} color={color ?? theme[tone]} aria-hidden />;
});
