import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Wash } from '@/components/common/Wash';
import { colors } from '@/styles/theme';

interface WorkroomProps {
  isDimmed: boolean;
  children: ReactNode;
}

/** The ground of a puppet's screens. What stands at the bottom keeps clear of the home bar itself. */
export function Workroom({ isDimmed, children }: WorkroomProps): ReactElement {
  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={styles.room}>
      {isDimmed ? <StatusBar style="light" /> : <Wash />}
      {children}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  room: { flex: 1, backgroundColor: colors.night },
});
