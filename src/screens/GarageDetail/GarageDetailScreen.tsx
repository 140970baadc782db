import type { RoutedGarage } from '@liftlane/core/api/garages';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSelector } from 'react-redux';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Fact } from '../../components/Fact';
import { Frame } from '../../components/Frame';
import { HelpButton } from '../../components/HelpButton';
import { Loaded } from '../../components/Loaded';
import { OpeningPill } from '../../components/OpeningPill';
import { RateTable } from '../../components/RateTable';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { useFormats } from '../../hooks/useFormats';
import { useOpenLink } from '../../hooks/useOpenLink';
import { useRouteText } from '../../hooks/useRouteText';
import type { ScreenProps } from '../../navigation/routes';
import { selectPosition } from '../../redux/positionSlice';
import { useGarageQuery } from '../../services/garages';
import { directionsUrl } from './directionsUrl';
import { HoursTable } from './HoursTable';
import { PhotoCarousel } from './PhotoCarousel';
import { StayQuote } from './StayQuote';
import { styles } from './styles';

export function GarageDetailScreen({
  route,
}: ScreenProps<'GarageDetail'>): ReactElement {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const { id, stayMinutes } = route.params;
  const query = useGarageQuery({ id, ...useSelector(selectPosition) });
  const { data } = query;

  return (
    <Frame
      title={t('garage.title')}
      footer={
        data && (
          <Button
            icon="navigate"
            label={t('garage.directions')}
            onPress={() => openLink(directionsUrl(data))}
          />
        )
      }
    >
      <ScrollView>
        {data && <PhotoCarousel photos={data.photos} />}
        <View style={styles.content}>
          <Loaded query={query}>
            {garage => (
              <>
                <Overview garage={garage} />
                <View style={styles.rule} />
                <StayQuote garageId={id} firstMinutes={stayMinutes} />
                <View style={styles.rule} />
                <Section title={t('rates.title')}>
                  <RateTable rates={garage.rates} />
                </Section>
                <View style={styles.rule} />
                <Section title={t('hours.title')}>
                  <HoursTable garage={garage} />
                </Section>
                <HelpButton phone={garage.helpPhone} />
              </>
            )}
          </Loaded>
        </View>
      </ScrollView>
    </Frame>
  );
}

function Overview({ garage }: { garage: RoutedGarage }): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const route = useRouteText(garage.route);
  const { heightLimitCm, capacityNote } = garage;
  return (
    <View style={styles.lines}>
      <AppText role="heading" variant="title">
        {garage.name}
      </AppText>
      <Row>
        <OpeningPill opening={garage} />
      </Row>
      <Fact
        icon="location-outline"
        text={`${garage.address}, ${garage.city}`}
      />
      {route !== null && <Fact icon="car-outline" text={route} />}
      {heightLimitCm !== null && (
        <Fact
          icon="swap-vertical-outline"
          text={t('garage.heightLimit', {
            height: formats.height(heightLimitCm),
          })}
        />
      )}
      {capacityNote ? <Fact icon="grid-outline" text={capacityNote} /> : null}
    </View>
  );
}
