import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Notice } from '@/components/common/Notice';
import { PillButton } from '@/components/common/PillButton';
import { RoundButton } from '@/components/common/RoundButton';
import { RowCard } from '@/components/common/RowCard';
import { StoredPicture } from '@/components/common/StoredPicture';
import { useStores } from '@/context/AppContext';
import { whyNotPerformable } from '@/domain/script/casting';
import { coverPathOf, sizeOf, titleOf } from '@/domain/script/display';
import { useAppNavigation } from '@/hooks/common/useAppNavigation';
import { space } from '@/styles/theme';
import type { Script } from '@/types/script';

interface ScriptPickerProps {
  /** Leave it out to make each row a button, and not one of several options. */
  selectedId?: string | null;
  onPick: (script: Script) => void;
}

/** Every script on the phone. One that cannot be performed says why, and offers its editor. */
export function ScriptPicker({ selectedId, onPick }: ScriptPickerProps): ReactElement {
  const navigation = useAppNavigation();
  const stores = useStores();
  const scripts = useStore(stores.scripts, (state) => state.scripts);
  const puppets = useStore(stores.puppets, (state) => state.puppets);

  if (scripts.length === 0) {
    return (
      <Notice message="A show needs a script with a role and a scene. You have none yet.">
        <PillButton
          label="Go to Scripts"
          onPress={() => navigation.popTo('Tabs', { screen: 'Scripts' })}
        />
      </Notice>
    );
  }

  return (
    <View style={styles.list}>
      {scripts.map((script) => {
        const problem = whyNotPerformable(script, puppets);
        return (
          <RowCard
            key={script.id}
            name={titleOf(script)}
            detail={problem ?? sizeOf(script)}
            detailTone={problem ? 'accentInk' : 'quiet'}
            leading={
              <StoredPicture
                isTile
                path={coverPathOf(script, puppets)}
                icon="script-text-outline"
              />
            }
            isSelected={selectedId === undefined ? undefined : !problem && script.id === selectedId}
            onPress={problem ? undefined : () => onPick(script)}
            trailing={
              problem && (
                <RoundButton
                  icon="pencil-outline"
                  label={`Edit ${titleOf(script)}`}
                  onPress={() => navigation.navigate('Script', { scriptId: script.id })}
                />
              )
            }
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.sm },
});
