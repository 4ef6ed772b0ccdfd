import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';
import { RoundButton } from '@/components/common/RoundButton';
import { RowCard } from '@/components/common/RowCard';
import { StoredPicture } from '@/components/common/StoredPicture';
import { nameOfScene, openingOf, selectedBackdropPath } from '@/domain/script/display';
import { countOf } from '@/domain/text';
import { space } from '@/styles/theme';
import type { Scene } from '@/types/script';

interface SceneRowProps {
  scene: Scene;
  /** No scene follows it. */
  isLastOfItsPath: boolean;
  onOpen: () => void;
  onMore: () => void;
}

export function SceneRow({ scene, isLastOfItsPath, onOpen, onMore }: SceneRowProps): ReactElement {
  const startDrag = useReorderableDrag();
  const name = nameOfScene(scene);
  const choiceCount = scene.branches.length;
  const note = choiceCount > 0 ? countOf(choiceCount, 'choice') : isLastOfItsPath && 'Ending';

  return (
    <View style={styles.row}>
      <RowCard
        name={note ? `${name} · ${note}` : name}
        detail={scene.genState === 'pending' ? 'Painting its backdrop…' : openingOf(scene)}
        leading={
          <StoredPicture path={selectedBackdropPath(scene)} icon="image-filter-hdr" isTile />
        }
        trailing={
          <RoundButton
            icon="drag"
            label={`Move or delete ${name}`}
            onPress={onMore}
            onLongPress={startDrag}
          />
        }
        onPress={onOpen}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: space.md },
});
