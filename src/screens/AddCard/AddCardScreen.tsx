import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Fact } from '../../components/Fact';
import { Frame } from '../../components/Frame';
import { Loaded } from '../../components/Loaded';
import { useDevice } from '../../device/DeviceContext';
import { styles } from './styles';
import { useCardSetup } from './useCardSetup';

export function AddCardScreen(): ReactElement {
  const { t } = useTranslation();
  const { HostedPage } = useDevice();
  const page = useCardSetup();
  return (
    <Frame
      title={t('cards.add')}
      footer={<Fact icon="lock-closed" text={t('cards.consent')} />}
    >
      <View style={[styles.page, !page.data && styles.waiting]}>
        <Loaded query={page} skeletonCards={2}>
          {props => <HostedPage {...props} />}
        </Loaded>
      </View>
    </Frame>
  );
}
