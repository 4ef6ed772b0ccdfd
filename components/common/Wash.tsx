import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors } from '@/styles/theme';

export function Wash(): ReactElement {
  return (
    <LinearGradient
      colors={[colors.wash, colors.paper]}
      locations={[0, 0.4]}
      style={StyleSheet.absoluteFill}
    />
  );
}
