import { MAX_PHOTOS, type OperatedGarage } from '@liftlane/core/api/garages';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Image, ScrollView } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Springy } from '../../components/Springy';
import { colors } from '../../constants/theme';
import { useDevice } from '../../device/DeviceContext';
import { useToast } from '../../hooks/useToast';
import { useAddPhotoMutation } from '../../services/operatedGarages';
import { PhotoSheet } from './PhotoSheet';
import { styles } from './styles';

export function PhotoStrip({
  garage,
}: {
  garage: OperatedGarage;
}): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const device = useDevice();
  const [addPhoto, { isLoading }] = useAddPhotoMutation();
  const [openPhotoId, setOpenPhotoId] = useState<string>();
  const { gallery } = garage;

  async function pickAndUpload(): Promise<void> {
    // One at a time, so they keep the order they were picked in and one refusal stops no other.
    for (const photo of await device.pickPhotos(MAX_PHOTOS - gallery.length)) {
      await addPhoto({ garageId: garage.id, photo })
        .unwrap()
        .catch(toast.failure);
    }
  }

  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.bleed}
        contentContainerStyle={styles.strip}
      >
        {gallery.length < MAX_PHOTOS && (
          <Springy
            disabled={isLoading}
            onPress={() => pickAndUpload().catch(toast.failure)}
            style={[styles.tile, styles.addTile]}
          >
            {isLoading ? (
              <ActivityIndicator aria-hidden color={colors.brand} />
            ) : (
              <Icon name="images-outline" size={28} />
            )}
            <AppText variant="caption" color="brandDeep" centered>
              {t('photos.add')}
            </AppText>
          </Springy>
        )}
        {gallery.map(({ id, thumbnail }, index) => (
          <Springy
            key={id}
            aria-label={t('garage.photo', {
              number: index + 1,
              total: gallery.length,
            })}
            onPress={() => setOpenPhotoId(id)}
          >
            <Image source={{ uri: thumbnail }} style={styles.tile} />
          </Springy>
        ))}
      </ScrollView>
      {openPhotoId !== undefined && (
        <PhotoSheet
          garage={garage}
          photoId={openPhotoId}
          onClose={() => setOpenPhotoId(undefined)}
        />
      )}
    </>
  );
}
