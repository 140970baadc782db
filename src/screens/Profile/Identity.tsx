import type { User } from '@liftlane/core/api/accounts';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Hint } from '../../components/Hint';
import { Fill, Row } from '../../components/Row';
import { formatPhone } from '../../utils/formatPhone';
import { styles } from './styles';

export function Identity({ user }: { user: User }): ReactElement {
  const [initial = ''] = user.name;
  return (
    <Row style={styles.hero}>
      <View aria-hidden style={styles.avatar}>
        <AppText variant="display" color="brand" maxFontSizeMultiplier={1}>
          {initial.toUpperCase()}
        </AppText>
      </View>
      <Fill>
        <AppText variant="header" color="onBrand" numberOfLines={2}>
          {user.name}
        </AppText>
        <Hint color="onBrand" numberOfLines={1}>
          {user.email}
        </Hint>
        <Hint color="onBrand">{formatPhone(user.phone)}</Hint>
      </Fill>
    </Row>
  );
}
