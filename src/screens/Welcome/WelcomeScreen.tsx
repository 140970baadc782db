import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Fact } from '../../components/Fact';
import { Mark } from '../../components/Mark';
import { VisitorFrame } from '../../components/VisitorFrame';
import type { ScreenProps } from '../../navigation/routes';
import { styles } from './styles';

export function WelcomeScreen({
  navigation,
}: ScreenProps<'Welcome'>): ReactElement {
  const { t } = useTranslation();
  const hero = (
    <View style={styles.hero}>
      <View style={styles.markTile}>
        <Mark size={88} />
      </View>
      <AppText variant="display" color="onBrand">
        {t('brand.name')}
      </AppText>
      <AppText color="onBrand">{t('brand.tagline')}</AppText>
    </View>
  );

  return (
    <VisitorFrame title={t('welcome.title')} hero={hero}>
      <View style={styles.steps}>
        <Fact icon="navigate" text={t('welcome.find')} />
        <Fact icon="qr-code" text={t('welcome.enter')} />
        <Fact icon="card" text={t('welcome.leave')} />
      </View>
      <Button
        label={t('signUp.title')}
        onPress={() => navigation.navigate('SignUp')}
      />
      <Button
        look="outlined"
        label={t('signIn.submit')}
        onPress={() => navigation.navigate('SignIn')}
      />
    </VisitorFrame>
  );
}
