import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, useWindowDimensions, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { styles } from './styles';

const ASPECT_RATIO = 16 / 9;

export function PhotoCarousel({ photos }: { photos: string[] }): ReactElement {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const [shown, setShown] = useState(0);

  return (
    <View>
      <ScrollView
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) =>
          setShown(Math.round(nativeEvent.contentOffset.x / width))
        }
      >
        {photos.map((uri, index) => (
          <Image
            key={uri}
            source={{ uri }}
            alt={t('garage.photo', { number: index + 1, total: photos.length })}
            style={[styles.photo, { width, height: width / ASPECT_RATIO }]}
          />
        ))}
      </ScrollView>
      {photos.length > 1 && (
        <View style={styles.dots}>
          {photos.map((uri, index) => (
            <View
              key={uri}
              style={[styles.dot, index === shown && styles.shownDot]}
            />
          ))}
        </View>
      )}
    </View>
  );
}
