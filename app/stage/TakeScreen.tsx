import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { Notice } from '@/components/common/Notice';
import { PillButton } from '@/components/common/PillButton';
import { RoundButton } from '@/components/common/RoundButton';
import { ScreenFrame } from '@/components/common/ScreenFrame';
import { ScrollPage } from '@/components/common/ScrollPage';
import { StoredPicture } from '@/components/common/StoredPicture';
import { FrameGrid } from '@/components/stage/FrameGrid';
import { whenRecorded } from '@/domain/stage/takes';
import { countOf } from '@/domain/text';
import { useTake } from '@/hooks/stage/useTake';
import { space } from '@/styles/theme';
import type { ScreenProps } from '@/types/navigation';

export function TakeScreen({ route }: ScreenProps<'Take'>): ReactElement {
  const { take, frame, ...viewer } = useTake(route.params.takeId);
  const frameCount = take.framePaths.length;
  return (
    <ScreenFrame
      title={take.title}
      actions={
        <RoundButton
          icon="trash-can-outline"
          label="Delete take"
          onPress={() => viewer.setIsDeleting(true)}
        />
      }
      footer={
        <PillButton isLarge icon="share-variant" label="Share frame" onPress={viewer.shareFrame} />
      }
    >
      <View style={styles.viewer}>
        <StoredPicture path={take.framePaths[frame]} icon="filmstrip" isStage />
        <View style={styles.controls}>
          <View style={styles.words}>
            <AppText variant="strong">{`Frame ${frame + 1} of ${frameCount}`}</AppText>
            <AppText variant="detail" tone="quiet">
              {whenRecorded(take)}
            </AppText>
          </View>
          {frameCount > 1 && (
            <PillButton
              kind="secondary"
              icon={viewer.isPlaying ? 'pause' : 'play'}
              label={viewer.isPlaying ? 'Pause' : 'Play'}
              onPress={viewer.togglePlaying}
            />
          )}
        </View>
        {viewer.shareFailure && <Notice isError message={viewer.shareFailure} />}
      </View>
      <ScrollPage>
        <FrameGrid paths={take.framePaths} selected={frame} onSelect={viewer.showFrame} />
      </ScrollPage>
      {viewer.isDeleting && (
        <ConfirmDialog
          isDestructive
          title="Delete this take?"
          message={`Its ${countOf(frameCount, 'frame')} will be gone for good.`}
          confirmLabel="Delete"
          onConfirm={viewer.confirmDelete}
          onCancel={() => viewer.setIsDeleting(false)}
        />
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  viewer: { gap: space.md, paddingHorizontal: space.lg, paddingVertical: space.sm },
  controls: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
});
