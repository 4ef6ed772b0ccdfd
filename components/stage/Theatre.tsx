import { StatusBar } from 'expo-status-bar';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Caption } from '@/components/common/Caption';
import { Measured } from '@/components/common/Measured';
import { useHasSettled } from '@/hooks/common/useHasSettled';
import { useScreenAwake } from '@/hooks/common/useScreenAwake';
import { usePerformer, type Performer } from '@/hooks/stage/usePerformer';
import { useSubtitles } from '@/hooks/stage/useSubtitles';
import { useTakeRecorder } from '@/hooks/stage/useTakeRecorder';
import { colors, space } from '@/styles/theme';
import type { Size } from '@/types/geometry';
import type { Show } from '@/types/stage';
import { ChoiceCards } from './ChoiceCards';
import { Cloth } from './Cloth';
import { ControlButtons } from './ControlButtons';
import { Curtain } from './Curtain';
import { PerformerCamera } from './PerformerCamera';
import { Proscenium } from './Proscenium';
import { STAGE_BUTTON_WIDTH, StageButton } from './StageButton';
import { SubtitleStrip, useSubtitleRoom } from './SubtitleStrip';

interface TheatreProps {
  show: Show;
  /** What stands under "The End". */
  ending: ReactNode;
  /** A few words about the room, at the foot of the cloth. */
  news?: string | null;
  onLeave: () => void;
  /** One more `StageButton`. */
  button?: ReactNode;
  /** Banners and dialogs, over everything else. */
  children?: ReactNode;
}

function hintFor({ scene, direction }: Show, { control, hand, role }: Performer): string | null {
  const isBranching = scene.branches.length > 0;
  if (isBranching && !direction) return 'The host is choosing';
  if (control !== 'hand') return null;
  if (hand.isResting) return `No hand seen. Raise an open hand to move ${role?.name}.`;
  return isBranching ? 'Lift your hand to a card, and hold it there' : null;
}

/** The whole show, alone or in a room. */
export function Theatre({
  show,
  ending,
  news,
  onLeave,
  button,
  children,
}: TheatreProps): ReactElement {
  const { cast, scene, direction, isOver } = show;
  const performer = usePerformer(cast, show.myRoleId, isOver);
  const pictureRef = useRef<View>(null);
  const take = useTakeRecorder(pictureRef, show.title, isOver);
  const isBranching = scene.branches.length > 0;
  const captions = isOver ? [take.news] : [take.news ?? hintFor(show, performer), news];
  const caption = captions.filter(Boolean).join('\n');
  const subtitles = useSubtitles(
    isOver ? '' : scene.narration,
    useSubtitleRoom(),
    performer.areGesturesShown,
  );
  const hasSceneSettled = useHasSettled(scene.id);
  useScreenAwake();

  const renderCloth = (size: Size): ReactElement => (
    <>
      <Cloth
        size={size}
        cast={cast}
        backdrop={scene.backdrop}
        performer={performer}
        company={show.company}
        pictureRef={pictureRef}
      />
      {isBranching && !isOver && (
        <ChoiceCards
          key={scene.id}
          branches={scene.branches}
          cloth={size}
          cursor={
            direction && performer.control === 'hand' && !performer.areGesturesShown
              ? performer.hand.cursor
              : null
          }
          onChoose={direction?.onChoose}
        />
      )}
      {isOver && <Curtain>{ending}</Curtain>}
      {caption !== '' && <Caption text={caption} />}
    </>
  );

  return (
    <View style={styles.house}>
      <StatusBar hidden />
      <SafeAreaView style={styles.row}>
        <View style={styles.wing}>
          <StageButton icon="close" caption="Leave" onPress={onLeave} />
          {!isOver && (
            <StageButton
              icon={take.isRecording ? 'stop' : 'record-circle-outline'}
              caption={take.isRecording ? 'Stop' : 'Record'}
              label={take.isRecording ? 'Stop recording' : 'Record take'}
              look={take.isRecording ? 'alarm' : 'plain'}
              onPress={take.toggle}
            />
          )}
          {button}
        </View>
        <View style={styles.middle}>
          <Measured>{(room) => <Proscenium room={room}>{renderCloth}</Proscenium>}</Measured>
          <SubtitleStrip {...subtitles} />
        </View>
        <View style={styles.wing}>
          <ControlButtons performer={performer} />
          <View style={styles.middle} />
          {direction && !isBranching && !isOver && (
            <StageButton
              icon="chevron-right"
              caption="Next"
              look="accent"
              isDisabled={!hasSceneSettled}
              onPress={subtitles.isLastPage ? direction.onNext : subtitles.turn}
            />
          )}
        </View>
      </SafeAreaView>
      <PerformerCamera performer={performer} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  house: { flex: 1, backgroundColor: colors.night },
  row: { flex: 1, flexDirection: 'row', gap: space.xs, padding: space.xs },
  wing: { width: STAGE_BUTTON_WIDTH, gap: space.md, paddingVertical: space.sm },
  middle: { flex: 1 },
});
