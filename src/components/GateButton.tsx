import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { goToGate } from '../navigation/goToGate';
import type { Passage } from '../navigation/routes';
import { selectIsOffline } from '../redux/connectionSlice';
import { Button } from './Button';
import { Notice } from './Notice';

/** The tap that commits a driver to a gate. */
export function GateButton({
  label,
  passage,
}: {
  label: string;
  passage: Passage;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useSelector(selectIsOffline);
  return (
    <>
      {isOffline && <Notice tone="caution" text={t('scan.offline')} />}
      <Button
        label={label}
        disabled={isOffline}
        onPress={() => navigation.dispatch(goToGate(passage))}
      />
    </>
  );
}
