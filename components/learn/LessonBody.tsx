import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Markdown, { type RenderRules } from 'react-native-markdown-display';
import { LESSON_PICTURES } from '@/assets/lessons/pictures';
import { AppText } from '@/components/common/AppText';
import { colors, radii, space, typeScale } from '@/styles/theme';

const RULES: RenderRules = {
  // The library's own rule loads pictures from the web; ours are bundled.
  image: ({ key, attributes }) => (
    <View key={key} style={styles.figure}>
      <Image source={LESSON_PICTURES[attributes.src]} alt={attributes.alt} style={styles.picture} />
      <AppText variant="detail" tone="quiet" isCentred>
        {attributes.alt}
      </AppText>
    </View>
  ),
  heading2: ({ key }, children) => (
    <AppText key={key} role="heading" variant="title" style={styles.heading}>
      {children}
    </AppText>
  ),
};

export function LessonBody({ markdown }: { markdown: string }): ReactElement {
  return (
    <Markdown rules={RULES} style={markdownStyles}>
      {markdown}
    </Markdown>
  );
}

const markdownStyles = StyleSheet.create({
  body: { ...typeScale.body, color: colors.ink },
  heading2: typeScale.title,
  paragraph: { marginTop: space.sm, marginBottom: space.sm },
  list_item: { marginBottom: space.xs },
});

const styles = StyleSheet.create({
  heading: { marginTop: space.lg },
  figure: { width: '100%', gap: space.sm },
  picture: { width: '100%', aspectRatio: 4 / 3, borderRadius: radii.md },
});
