import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpenLink } from '../hooks/useOpenLink';
import { formatPhone } from '../utils/formatPhone';
import { Button } from './Button';

export function HelpButton({ phone }: { phone: string }): ReactElement {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  return (
    <Button
      look="plain"
      icon="call"
      label={t('stay.help', { phone: formatPhone(phone) })}
      onPress={() => openLink(`tel:${phone}`)}
    />
  );
}
