import type { GarageListing } from '@liftlane/core/api/garages';
import { formatDuration } from '@liftlane/core/duration';
import { formatMoney } from '@liftlane/core/money';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Hint } from '../../components/Hint';
import { IconButton } from '../../components/IconButton';
import { Mark } from '../../components/Mark';
import { OpeningPill } from '../../components/OpeningPill';
import { Fill, Row } from '../../components/Row';
import { Springy } from '../../components/Springy';
import { useRouteText } from '../../hooks/useRouteText';
import { styles } from './styles';

interface Props {
  garage: GarageListing;
  stayMinutes?: number;
  /** False while the listing's total is still that of another length of stay. */
  isPriced: boolean;
  isSelected: boolean;
  onShowOnMap?: (id: string) => void;
}

export function GarageRow({
  garage,
  stayMinutes,
  isPriced,
  isSelected,
  onShowOnMap,
}: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, name, currency, firstRate, stayTotalCents } = garage;
  const route = useRouteText(garage.route);
  const [cents, terms] =
    stayMinutes && isPriced && stayTotalCents !== null
      ? [
          stayTotalCents,
          t('garages.stayTotal', { length: formatDuration(stayMinutes) }),
        ]
      : [
          firstRate.priceCents,
          t('garages.firstRate', {
            length: formatDuration(firstRate.upToMinutes),
          }),
        ];

  return (
    <View>
      <Springy
        onPress={() => navigation.navigate('GarageDetail', { id, stayMinutes })}
        style={[styles.row, isSelected && styles.selectedRow]}
      >
        <View style={styles.edge} />
        <Row style={styles.rowTop}>
          <View style={styles.thumbnail}>
            <Mark size={40} />
            {garage.thumbnail !== null && (
              <Image
                source={{ uri: garage.thumbnail }}
                style={StyleSheet.absoluteFill}
              />
            )}
          </View>
          <Fill>
            <AppText testID="garage-name" variant="heading" numberOfLines={2}>
              {name}
            </AppText>
            <Hint numberOfLines={2}>
              {route ?? `${garage.address}, ${garage.city}`}
            </Hint>
          </Fill>
        </Row>
        <Row wrap style={styles.rowFacts}>
          <OpeningPill opening={garage} />
          <Hint>
            <AppText variant="label" color="brandDeep">
              {cents === 0 ? t('rates.free') : formatMoney(cents, currency)}
            </AppText>{' '}
            {terms}
          </Hint>
        </Row>
      </Springy>
      {onShowOnMap && (
        <View style={styles.mapButton}>
          <IconButton
            icon={isSelected ? 'location' : 'location-outline'}
            label={t('garages.showOnMap', { name })}
            onPress={() => onShowOnMap(id)}
          />
        </View>
      )}
    </View>
  );
}
