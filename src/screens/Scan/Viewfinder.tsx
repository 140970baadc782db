import type { Session } from '@liftlane/core/api/parking';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { SessionCard } from '../../components/SessionCard/SessionCard';
import { colors } from '../../constants/theme';
import { useDevice } from '../../device/DeviceContext';
import { styles } from './styles';
import { useCodeReader } from './useCodeReader';

const FRAME_CORNERS =
  'M2 24V12A10 10 0 0 1 12 2h12M76 2h12a10 10 0 0 1 10 10v12M98 76v12a10 10 0 0 1-10 10H76M24 98H12A10 10 0 0 1 2 88V76';

interface Props {
  session: Session | null;
  isLeaving: boolean;
  isCameraAllowed: boolean;
  onCameraFailure: () => void;
}

export function Viewfinder({
  session,
  isLeaving,
  isCameraAllowed,
  onCameraFailure,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { Scanner } = useDevice();
  const { read, isChecking, refusal, scanAgain } = useCodeReader();
  const [torchOn, setTorchOn] = useState(false);
  const prompt = t(isLeaving ? 'scan.pointAtExit' : 'scan.pointAtEntry');

  return (
    <View style={styles.viewfinder}>
      {isCameraAllowed && (
        <Scanner
          torchOn={torchOn}
          onCode={read}
          onUnavailable={onCameraFailure}
        />
      )}
      <ScrollView bounces={false} contentContainerStyle={styles.overlay}>
        {session && <SessionCard session={session} />}
        <View style={styles.frameArea}>
          <Svg
            viewBox="0 0 100 100"
            width="70%"
            height="100%"
            style={styles.frame}
          >
            <Path
              d={FRAME_CORNERS}
              fill="none"
              stroke={colors.onBrand}
              strokeWidth={2}
              strokeLinecap="round"
            />
          </Svg>
          {isChecking && (
            <ActivityIndicator
              aria-hidden
              size="large"
              color={colors.onBrand}
            />
          )}
        </View>
      </ScrollView>
      <View style={styles.controls}>
        {refusal ? (
          <>
            <Notice tone="failure" text={refusal} />
            <Button label={t('scan.again')} onPress={scanAgain} />
          </>
        ) : (
          <Row spread style={styles.prompt}>
            <AppText variant="label" color="onBrand">
              {isChecking ? t('scan.checking') : prompt}
            </AppText>
            <IconButton
              onDark
              icon={torchOn ? 'flashlight' : 'flashlight-outline'}
              label={t(torchOn ? 'scan.torchOff' : 'scan.torchOn')}
              onPress={() => setTorchOn(!torchOn)}
            />
          </Row>
        )}
      </View>
    </View>
  );
}
