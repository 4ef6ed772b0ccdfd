import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { TEMPLATE_PICTURES } from '@/assets/templates';
import { CardGrid } from '@/components/common/CardGrid';
import { PictureCard } from '@/components/common/PictureCard';
import { ScreenFrame } from '@/components/common/ScreenFrame';
import { useStores } from '@/context/AppContext';
import { bareFigure, TEMPLATES } from '@/domain/puppet/templates';
import { PORTRAIT_ASPECT } from '@/drawing/puppetPictures';
import type { ScreenProps } from '@/types/navigation';
import type { Template } from '@/types/template';

export function TemplatesScreen({ navigation }: ScreenProps<'Templates'>): ReactElement {
  const { create } = useStores().puppets.getState();

  function handleChoose(template: Template): void {
    // A second tap, while the screen slides away, must not make a second puppet.
    if (!navigation.isFocused()) return;
    const puppetId = create({
      name: template.name,
      templateId: template.id,
      parts: bareFigure(template),
    });
    navigation.replace('Puppet', { puppetId });
  }

  return (
    <ScreenFrame title="Choose a pattern">
      <CardGrid
        items={TEMPLATES}
        renderCard={(template) => (
          <PictureCard
            name={template.name}
            detail={template.description}
            picture={
              <Image
                source={TEMPLATE_PICTURES[template.id]}
                alt=""
                style={StyleSheet.absoluteFill}
              />
            }
            pictureAspect={PORTRAIT_ASPECT}
            onPress={() => handleChoose(template)}
          />
        )}
      />
    </ScreenFrame>
  );
}
