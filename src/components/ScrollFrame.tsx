import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { space } from '../constants/theme';
import { Frame, type FrameProps } from './Frame';

export function ScrollFrame({ children, ...frame }: FrameProps): ReactElement {
  return (
    <Frame {...frame}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
    </Frame>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: space.lg,
    paddingHorizontal: space.page,
    paddingVertical: space.xl,
  },
});
