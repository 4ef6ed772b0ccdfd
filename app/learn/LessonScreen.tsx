import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { PillButton } from '@/components/common/PillButton';
import { ScreenFrame } from '@/components/common/ScreenFrame';
import { ScrollPage } from '@/components/common/ScrollPage';
import { LessonBody } from '@/components/learn/LessonBody';
import { LESSONS } from '@/domain/lessons';
import { space } from '@/styles/theme';
import type { ScreenProps } from '@/types/navigation';

export function LessonScreen({ route, navigation }: ScreenProps<'Lesson'>): ReactElement {
  const lesson = LESSONS.find(({ id }) => id === route.params.lessonId);
  if (!lesson) throw new Error('There is no such lesson.');

  return (
    <ScreenFrame title={lesson.title}>
      <ScrollPage>
        <LessonBody markdown={lesson.body} />
        <PillButton
          label="Try it"
          icon="box-cutter"
          isLarge
          onPress={() => navigation.popTo('Tabs', { screen: 'Workshop' })}
          style={styles.tryIt}
        />
      </ScrollPage>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  tryIt: { alignSelf: 'center', marginBottom: space.lg },
});
