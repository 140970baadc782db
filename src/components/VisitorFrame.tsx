import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, gradients, radius, space } from '../constants/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Mark } from './Mark';
import { Row } from './Row';

interface Props {
  title: string;
  /** Fills the band in place of the back button and the small mark. */
  hero?: ReactNode;
  children: ReactNode;
}

/** The screens before sign-in: a red band, overlapped by a white sheet. */
export function VisitorFrame({ title, hero, children }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <View style={[gradients.underText, { height: top }]} />
      <ScrollView
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.grow}
      >
        <View style={[styles.band, hero ? styles.grow : null]}>
          {hero ?? (
            <Row>
              <IconButton
                onDark
                icon="chevron-back"
                label={t('common.back')}
                onPress={navigation.goBack}
              />
              <Mark size={56} />
              <AppText variant="title" color="onBrand">
                {t('brand.name')}
              </AppText>
            </Row>
          )}
        </View>
        <View style={[styles.sheet, { paddingBottom: bottom + space.lg }]}>
          <AppText role="heading" variant="title">
            {title}
          </AppText>
          {children}
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  grow: { flexGrow: 1 },
  band: {
    justifyContent: 'center',
    padding: space.lg,
    paddingBottom: space.lg + radius.sheet,
    ...gradients.underText,
  },
  sheet: {
    gap: space.lg,
    marginTop: -radius.sheet,
    padding: space.page,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.page,
  },
});
