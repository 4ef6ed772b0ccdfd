import type { ReactElement, ReactNode } from 'react';
import { Modal, Platform, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

interface TopLayerProps {
  /** Called by Android's back button, and by VoiceOver's escape gesture. */
  onEscape: () => void;
  children: ReactNode;
}

/** Covers the whole window, wherever it stands in the tree. */
export function TopLayer({ onEscape, children }: TopLayerProps): ReactElement {
  // On iOS a Modal frees the screen to turn, and is lost if it opens while another is closing.
  if (Platform.OS === 'ios') {
    return (
      <FullWindowOverlay>
        <View collapsable={false} onAccessibilityEscape={onEscape} style={StyleSheet.absoluteFill}>
          {children}
        </View>
      </FullWindowOverlay>
    );
  }
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onEscape}>
      {children}
    </Modal>
  );
}
