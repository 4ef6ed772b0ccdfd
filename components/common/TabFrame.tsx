import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useAppNavigation } from '@/hooks/common/useAppNavigation';
import { space } from '@/styles/theme';
import { AppText } from './AppText';
import { RoundButton } from './RoundButton';
import { Wash } from './Wash';

/** The room that a list leaves at its end, so that its last row scrolls clear of the main action. */
export const MAIN_ACTION_CLEARANCE = 96;

interface TabFrameProps {
  title: string;
  children: ReactNode;
  /** Floats at the bottom centre. */
  mainAction?: ReactNode;
}

export function TabFrame({ title, children, mainAction }: TabFrameProps): ReactElement {
  const navigation = useAppNavigation();
  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={styles.fill}>
      <Wash />
      <View style={styles.header}>
        <AppText
          role="heading"
          variant="display"
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.fill}
        >
          {title}
        </AppText>
        <RoundButton
          icon="cog-outline"
          label="Settings"
          onPress={() => navigation.navigate('Settings')}
        />
      </View>
      <View style={styles.fill}>{children}</View>
      {mainAction && <View style={styles.mainAction}>{mainAction}</View>}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.lg,
    paddingTop: space.lg,
    paddingBottom: space.sm,
  },
  mainAction: { position: 'absolute', bottom: space.lg, alignSelf: 'center' },
});
