import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { space } from '@/styles/theme';
import type { PuppetSummary } from '@/types/puppet';
import { PictureOption } from './PictureOption';

interface PuppetStripProps {
  puppets: PuppetSummary[];
  chosenId: string;
  onChoose: (puppet: PuppetSummary) => void;
}

export function PuppetStrip({ puppets, chosenId, onChoose }: PuppetStripProps): ReactElement {
  return (
    <>
      <AppText variant="label">Puppet</AppText>
      <FlatList
        horizontal
        data={puppets}
        initialNumToRender={4}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.strip}
        renderItem={({ item: puppet }) => (
          <PictureOption
            label={puppet.name}
            isLabelShown
            path={puppet.thumbnailPath}
            aspectRatio={0.8}
            isSelected={puppet.id === chosenId}
            onPress={() => onChoose(puppet)}
            style={styles.option}
          />
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  strip: { gap: space.sm },
  option: { width: 120 },
});
