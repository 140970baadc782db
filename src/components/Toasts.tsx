import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { radius, shadows, space, type Tone } from '../constants/theme';
import { Notice } from './Notice';

function drawToast(tone: Tone): ToastConfig[string] {
  return ({ text1 }) =>
    text1 ? (
      <View style={styles.toast}>
        <Notice tone={tone} text={text1} />
      </View>
    ) : null;
}

// The library's own toasts cut a message off after one line.
const config: ToastConfig = {
  success: drawToast('good'),
  error: drawToast('failure'),
};

export function Toasts(): ReactElement {
  return <Toast config={config} topOffset={useSafeAreaInsets().top + 64} />;
}

const styles = StyleSheet.create({
  toast: {
    alignSelf: 'stretch',
    marginHorizontal: space.lg,
    borderRadius: radius.control,
    ...shadows.raised,
  },
});
