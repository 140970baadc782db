import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Blank, type BlankProps } from '../../components/Blank';
import { Button } from '../../components/Button';
import { Frame } from '../../components/Frame';
import { Notice } from '../../components/Notice';
import { ScrollFrame } from '../../components/ScrollFrame';
import { SessionCard } from '../../components/SessionCard/SessionCard';
import { useDevice } from '../../device/DeviceContext';
import { useCurrentSession } from '../../hooks/useCurrentSession';
import { useIsOnScreen } from '../../hooks/useIsOnScreen';
import { usePermission } from '../../hooks/usePermission';
import { selectIsOffline } from '../../redux/connectionSlice';
import { Viewfinder } from './Viewfinder';

export function ScanTab(): ReactElement {
  const { t } = useTranslation();
  const { permissions } = useDevice();
  const session = useCurrentSession();
  const camera = usePermission('camera');
  const isOnScreen = useIsOnScreen();
  const isOffline = useSelector(selectIsOffline);
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const isLeaving =
    session !== null &&
    session.status !== 'pending_entry' &&
    session.leftAt === null;
  const title = t(isLeaving ? 'scan.exitTitle' : 'scan.entryTitle');

  function findObstacle(): BlankProps | undefined {
    if (isOffline) {
      return {
        icon: 'cloud-offline-outline',
        title: t('scan.offline'),
        hint: t('scan.offlineHint'),
      };
    }
    if (camera.isDenied) {
      const action =
        camera.state === 'askable'
          ? { label: t('scan.allowCamera'), onPress: camera.ask }
          : {
              label: t('common.openSettings'),
              onPress: permissions.openSettings,
            };
      return { icon: 'camera-outline', title: t('scan.cameraDenied'), action };
    }
    if (hasCameraFailed) {
      return {
        icon: 'camera-outline',
        title: t('scan.cameraFailed'),
        action: {
          label: t('common.retry'),
          onPress: () => setHasCameraFailed(false),
        },
      };
    }
    return undefined;
  }

  const obstacle = findObstacle();
  if (obstacle) {
    const { action, ...message } = obstacle;
    return (
      <ScrollFrame title={title} footer={action && <Button {...action} />}>
        {session && <SessionCard session={session} />}
        {session ? (
          <Notice tone="caution" text={message.title} />
        ) : (
          <Blank {...message} />
        )}
      </ScrollFrame>
    );
  }
  return (
    <Frame title={title}>
      {isOnScreen && (
        <Viewfinder
          session={session}
          isLeaving={isLeaving}
          isCameraAllowed={camera.state === 'granted'}
          onCameraFailure={() => setHasCameraFailed(true)}
        />
      )}
    </Frame>
  );
}
