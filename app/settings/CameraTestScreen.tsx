import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { CameraTroubleNotice } from '@/components/camera/CameraTroubleNotice';
import { HandMirror } from '@/components/camera/HandMirror';
import { AppText } from '@/components/common/AppText';
import { Measured } from '@/components/common/Measured';
import { RoundButton } from '@/components/common/RoundButton';
import { ScreenFrame } from '@/components/common/ScreenFrame';
import { ScrollPage } from '@/components/common/ScrollPage';
import { useCameraAccess } from '@/hooks/camera/useCameraAccess';
import { useScreenAwake } from '@/hooks/common/useScreenAwake';
import { colors, ORIENTATIONS, radii, space } from '@/styles/theme';
import type { ScreenProps } from '@/types/navigation';

export function CameraTestScreen({ navigation }: ScreenProps<'CameraTest'>): ReactElement {
  const { isReady, trouble, onFailure } = useCameraAccess(true);
  const { width, height } = useWindowDimensions();
  const otherWay = width > height ? ORIENTATIONS.upright : ORIENTATIONS.sideways;
  useScreenAwake();

  if (trouble) {
    return (
      <ScreenFrame title="Camera test">
        <ScrollPage>
          <CameraTroubleNotice trouble={trouble} />
        </ScrollPage>
      </ScreenFrame>
    );
  }

  return (
    <ScreenFrame
      title="Camera test"
      actions={
        <RoundButton
          icon="screen-rotation"
          label="Turn the screen"
          onPress={() => navigation.setOptions({ orientation: otherWay })}
        />
      }
      footer={
        <AppText variant="detail" tone="quiet" isCentred>
          Raise an open hand. The dots should sit on its joints.
        </AppText>
      }
    >
      <Measured style={styles.mirror}>
        {(size) => isReady && <HandMirror size={size} onFailure={onFailure} />}
      </Measured>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  mirror: {
    marginHorizontal: space.lg,
    overflow: 'hidden',
    borderRadius: radii.lg,
    backgroundColor: colors.night,
  },
});
