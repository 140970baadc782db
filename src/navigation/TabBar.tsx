import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { Springy, type SpringyProps } from '../components/Springy';
import { colors, gradients, radius, shadows, space } from '../constants/theme';
import type { TabRoutes } from './routes';

type TabName = keyof TabRoutes;

const ICONS = {
  Garages: 'map',
  Admin: 'business',
  History: 'receipt',
  Profile: 'person',
} as const;

/** Two equal sides put Scan in the true centre. Garages fills the left one, unless Admin shares it. */
export function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const current = state.routeNames[state.index];
  const hasAdmin = state.routeNames.includes('Admin');

  function tabProps(name: TabName): Omit<SpringyProps, 'children'> {
    return {
      role: 'tab',
      'aria-label': t(`tabs.${name}`),
      'aria-selected': name === current,
      onPress: () => navigation.navigate(name),
    };
  }

  function renderTab(name: keyof typeof ICONS, isWide = false): ReactElement {
    const isCurrent = name === current;
    const color = isCurrent ? 'brandDeep' : 'secondaryText';
    return (
      <Springy
        {...tabProps(name)}
        style={[styles.tab, isWide && styles.wide, isCurrent && styles.current]}
      >
        <Icon
          name={isCurrent ? ICONS[name] : `${ICONS[name]}-outline`}
          size={22}
          color={color}
        />
        <AppText
          variant={isWide ? 'label' : 'caption'}
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={1.1}
        >
          {t(`tabs.${name}`)}
        </AppText>
      </Springy>
    );
  }

  return (
    <View
      role="tablist"
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, space.sm) }]}
    >
      <View style={styles.side}>
        {renderTab('Garages', !hasAdmin)}
        {hasAdmin && renderTab('Admin')}
      </View>
      <Springy {...tabProps('Scan')} style={styles.scan}>
        <Icon
          name={current === 'Scan' ? 'qr-code' : 'qr-code-outline'}
          size={24}
          color="onBrand"
        />
        <AppText variant="caption" color="onBrand" maxFontSizeMultiplier={1.1}>
          {t('tabs.Scan')}
        </AppText>
      </Springy>
      <View style={styles.side}>
        {renderTab('History')}
        {renderTab('Profile')}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.sm,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.page,
  },
  side: { flex: 1, flexDirection: 'row' },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    height: 52,
    borderRadius: radius.control,
  },
  wide: {
    flexDirection: 'row',
    gap: space.sm,
    marginHorizontal: space.xs,
    borderRadius: radius.round,
    backgroundColor: colors.muted,
  },
  current: { backgroundColor: colors.brandTint },
  scan: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 56,
    height: 56,
    borderRadius: radius.card,
    ...gradients.underText,
    ...shadows.raised,
  },
});
