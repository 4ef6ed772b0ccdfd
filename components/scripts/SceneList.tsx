import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import ReorderableList from 'react-native-reorderable-list';
import { Section } from '@/components/common/Section';
import { MAX_SCENES } from '@/domain/script/schema';
import { sceneAfter } from '@/domain/stage/sceneFlow';
import { space } from '@/styles/theme';
import type { Scene } from '@/types/script';
import { AddButton } from './AddButton';
import { SceneMenu, type SceneQuestion } from './SceneMenu';
import { SceneRow } from './SceneRow';

interface SceneListProps {
  scenes: Scene[];
  /** The rest of the editor, which scrolls above the scenes. */
  children: ReactNode;
  onAdd: () => void;
  onOpen: (sceneId: string) => void;
  onMove: (from: number, to: number) => void;
  onRemove: (sceneId: string) => void;
}

export function SceneList({
  scenes,
  children,
  onAdd,
  onOpen,
  onMove,
  onRemove,
}: SceneListProps): ReactElement {
  const [question, ask] = useState<SceneQuestion | null>(null);
  const hint =
    scenes.length > 1
      ? 'Hold a handle to drag its scene, or tap it for more.'
      : 'Each scene has narration and a backdrop.';

  return (
    <KeyboardAvoidingView behavior="padding" automaticOffset style={styles.fill}>
      <ReorderableList
        data={scenes}
        keyExtractor={({ id }) => id}
        renderItem={({ item: scene }) => (
          <SceneRow
            scene={scene}
            isLastOfItsPath={!sceneAfter(scenes, scene.id)}
            onOpen={() => onOpen(scene.id)}
            onMore={() => ask({ kind: 'menu', scene })}
          />
        )}
        onReorder={({ from, to }) => onMove(from, to)}
        initialNumToRender={6}
        windowSize={3}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.page}
        ListHeaderComponent={
          <View style={styles.header}>
            {children}
            <Section title="Scenes" hint={hint} />
          </View>
        }
        ListFooterComponent={
          <AddButton noun="scene" count={scenes.length} limit={MAX_SCENES} onPress={onAdd} />
        }
      />
      {question && (
        <SceneMenu
          question={question}
          sceneCount={scenes.length}
          onAsk={ask}
          onMove={onMove}
          onRemove={onRemove}
        />
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  page: { padding: space.lg },
  header: { gap: space.xl, marginBottom: space.md },
});
