import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Hint } from '../../components/Hint';
import { Mark } from '../../components/Mark';
import { Menu, MenuRow } from '../../components/Menu';
import { ScrollFrame } from '../../components/ScrollFrame';
import { useSettings } from '../../device/DeviceContext';
import { useOpenLink } from '../../hooks/useOpenLink';
import { styles } from './styles';

const OSM_COPYRIGHT_URL = 'https://www.openstreetmap.org/copyright';

export function AboutScreen(): ReactElement {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const { version, supportUrl, privacyUrl, termsUrl } = useSettings();

  return (
    <ScrollFrame title={t('about.title')}>
      <View style={styles.identity}>
        <View style={styles.appIcon}>
          <Mark size={80} />
        </View>
        <AppText variant="title">{t('brand.name')}</AppText>
        <Hint>{t('brand.tagline')}</Hint>
        <Hint>{t('about.version', { version })}</Hint>
      </View>
      <Menu>
        {supportUrl ? (
          <MenuRow
            icon="help-buoy-outline"
            label={t('about.support')}
            onPress={() => openLink(supportUrl)}
          />
        ) : null}
        {privacyUrl ? (
          <MenuRow
            icon="shield-checkmark-outline"
            label={t('about.privacy')}
            onPress={() => openLink(privacyUrl)}
          />
        ) : null}
        {termsUrl ? (
          <MenuRow
            icon="document-text-outline"
            label={t('about.terms')}
            onPress={() => openLink(termsUrl)}
          />
        ) : null}
        <MenuRow
          icon="map-outline"
          label={t('about.roadData')}
          detail={t('about.roadCredit')}
          onPress={() => openLink(OSM_COPYRIGHT_URL)}
        />
      </Menu>
      <Hint centered>{t('about.fontCredit')}</Hint>
    </ScrollFrame>
  );
}
