import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { ButtonRow } from '@/components/common/ButtonRow';
import { PillButton } from '@/components/common/PillButton';
import { useServices } from '@/context/AppContext';
import { space } from '@/styles/theme';
import type { CameraTrouble } from '@/types/hand';

const EXPLANATIONS: Record<CameraTrouble, { title: string; message: string }> = {
  refused: {
    title: 'The camera is off',
    message:
      'Lamphide uses the camera only to see your hand move the puppet. Its picture is never saved or sent anywhere. You can allow it in system settings.',
  },
  'no-camera': {
    title: 'The camera did not start',
    message:
      'This phone has no front camera, or another app is using it. Close that app and come back to try again.',
  },
  'no-model': {
    title: 'Hand tracking did not start',
    message: 'The part of Lamphide that reads hands could not load. Reopen the app to try again.',
  },
};

interface CameraTroubleNoticeProps {
  trouble: CameraTrouble;
  /** More buttons, such as the way to carry on without the camera. */
  children?: ReactNode;
}

/** Says why the camera cannot run and what to do about it. It belongs on a light ground. */
export function CameraTroubleNotice({ trouble, children }: CameraTroubleNoticeProps): ReactElement {
  const { openSystemSettings } = useServices();
  const { title, message } = EXPLANATIONS[trouble];
  return (
    <View aria-live="polite" style={styles.notice}>
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      <AppText tone="quiet">{message}</AppText>
      <ButtonRow>
        {trouble === 'refused' && (
          <PillButton
            label="Open system settings"
            kind={children ? 'secondary' : 'primary'}
            onPress={openSystemSettings}
          />
        )}
        {children}
      </ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: space.sm },
});
