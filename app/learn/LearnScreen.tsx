import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { LESSON_PICTURES } from '@/assets/lessons/pictures';
import { CardGrid } from '@/components/common/CardGrid';
import { PictureCard } from '@/components/common/PictureCard';
import { TabFrame } from '@/components/common/TabFrame';
import { LESSONS } from '@/domain/lessons';
import { useAppNavigation } from '@/hooks/common/useAppNavigation';

export function LearnScreen(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <TabFrame title="Learn">
      <CardGrid
        items={LESSONS}
        renderCard={({ id, title, summary, images }) => (
          <PictureCard
            name={title}
            detail={summary}
            picture={
              <Image source={LESSON_PICTURES[images[0]]} alt="" style={StyleSheet.absoluteFill} />
            }
            pictureAspect={4 / 3}
            onPress={() => navigation.navigate('Lesson', { lessonId: id })}
          />
        )}
      />
    </TabFrame>
  );
}
