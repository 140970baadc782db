import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import { colors, space } from '../constants/theme';
import { selectIsOffline } from '../redux/connectionSlice';
import { AppText } from './AppText';
import { type IconAction, IconButton } from './IconButton';
import { Pill } from './Pill';
import { Fill, Row } from './Row';

export interface TopBarProps {
  title: string;
  hasBack?: boolean;
  action?: IconAction;
}

export function TopBar({ title, hasBack, action }: TopBarProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useSelector(selectIsOffline);
  return (
    <View style={[styles.bar, { paddingTop: useSafeAreaInsets().top }]}>
      <Row style={[styles.row, hasBack && styles.withBack]}>
        {hasBack && (
          <IconButton
            onDark
            icon="chevron-back"
            label={t('common.back')}
            onPress={navigation.goBack}
          />
        )}
        <Fill>
          <AppText
            role="heading"
            variant="header"
            color="onBrand"
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
          >
            {title}
          </AppText>
        </Fill>
        {isOffline && <Pill tone="caution" label={t('common.offline')} />}
        {action && <IconButton onDark {...action} />}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { backgroundColor: colors.brand },
  row: {
    height: 56,
    gap: space.md,
    paddingLeft: space.page,
    paddingRight: space.lg,
  },
  withBack: { paddingLeft: space.lg },
});
