import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radius, space } from '../constants/theme';
import { AppText } from './AppText';
import { Button } from './Button';

interface Props {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** Open for as long as it is mounted. */
export function Sheet({ title, onClose, children }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <View style={styles.scrim}>
        <Pressable
          role="button"
          aria-label={t('common.close')}
          onPress={onClose}
          style={styles.outside}
        />
        <View
          style={[styles.sheet, { paddingBottom: useSafeAreaInsets().bottom }]}
        >
          <ScrollView bounces={false} contentContainerStyle={styles.content}>
            <AppText role="heading" variant="header">
              {title}
            </AppText>
            {children}
            <Button look="plain" label={t('common.cancel')} onPress={onClose} />
          </ScrollView>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  outside: { flex: 1 },
  sheet: {
    maxHeight: '88%',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.page,
  },
  content: { gap: space.md, padding: space.page, paddingBottom: space.md },
});
