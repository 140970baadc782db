import type { OperatedGarage } from '@liftlane/core/api/garages';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Menu, MenuRow } from '../../components/Menu';
import { Sheet } from '../../components/Sheet';
import { useToast } from '../../hooks/useToast';
import {
  useOrderPhotosMutation,
  useRemovePhotoMutation,
} from '../../services/operatedGarages';

interface Props {
  garage: OperatedGarage;
  photoId: string;
  onClose: () => void;
}

export function PhotoSheet({
  garage: { id: garageId, gallery },
  photoId,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const [orderPhotos] = useOrderPhotosMutation();
  const [removePhoto] = useRemovePhotoMutation();
  const index = gallery.findIndex(({ id }) => id === photoId);

  function moveTo(newIndex: number): void {
    const photoIds = gallery.map(({ id }) => id).filter(id => id !== photoId);
    photoIds.splice(newIndex, 0, photoId);
    onClose();
    orderPhotos({ garageId, photoIds }).unwrap().catch(toast.failure);
  }

  function remove(): void {
    onClose();
    removePhoto({ garageId, photoId }).unwrap().catch(toast.failure);
  }

  return (
    <Sheet
      title={t('garage.photo', { number: index + 1, total: gallery.length })}
      onClose={onClose}
    >
      <Menu>
        {index > 0 && (
          <MenuRow
            icon="star-outline"
            label={t('photos.makeCover')}
            onPress={() => moveTo(0)}
          />
        )}
        {index > 0 && (
          <MenuRow
            icon="arrow-back"
            label={t('photos.moveEarlier')}
            onPress={() => moveTo(index - 1)}
          />
        )}
        {index < gallery.length - 1 && (
          <MenuRow
            icon="arrow-forward"
            label={t('photos.moveLater')}
            onPress={() => moveTo(index + 1)}
          />
        )}
        <MenuRow
          icon="trash-outline"
          label={t('photos.remove')}
          onPress={remove}
        />
      </Menu>
    </Sheet>
  );
}
