import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Pair } from '../../components/Pair';
import { Frame } from '../../components/Frame';
import { Loaded } from '../../components/Loaded';
import type { LocalFile } from '../../device/Device';
import { useDevice } from '../../device/DeviceContext';
import { useToast } from '../../hooks/useToast';
import type { ScreenProps } from '../../navigation/routes';
import { useDownloadMutation } from '../../services/downloads';
import { styles } from './styles';

/** Shows, saves and shares a PDF. */
export function DocumentScreen({
  route,
}: ScreenProps<'Document'>): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const { PdfView, files } = useDevice();
  const { title, path, fileName } = route.params;
  const [download, { data, error }] = useDownloadMutation();

  useEffect(() => {
    download({ path, fileName });
  }, [download, fileName, path]);

  async function save(file: LocalFile): Promise<void> {
    if (await files.save(file)) {
      toast.success(t('document.saved'));
    }
  }

  const footer = data && (
    <Pair>
      <Button
        look="outlined"
        icon="download-outline"
        label={t('common.save')}
        onPress={() => save(data).catch(toast.failure)}
      />
      <Button
        icon="share-outline"
        label={t('document.share')}
        onPress={() => files.share(data).catch(toast.failure)}
      />
    </Pair>
  );

  return (
    <Frame title={title} footer={footer}>
      <View style={styles.page}>
        <Loaded
          query={{ data, error, refetch: () => download({ path, fileName }) }}
        >
          {file => (
            <PdfView
              file={file}
              onError={() => toast.problem(t('document.cannotShow'))}
            />
          )}
        </Loaded>
      </View>
    </Frame>
  );
}
