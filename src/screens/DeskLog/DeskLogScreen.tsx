import type { LogEntry } from '@liftlane/core/api/desk';
import { formatMoney } from '@liftlane/core/money';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { CardHeading } from '../../components/CardHeading';
import { Fact } from '../../components/Fact';
import { Frame } from '../../components/Frame';
import type { IconName } from '../../components/Icon';
import { PagedList } from '../../components/PagedList';
import { useFormats } from '../../hooks/useFormats';
import type { ScreenProps } from '../../navigation/routes';
import { useDeskLogInfiniteQuery } from '../../services/desk';

const ICONS: Record<LogEntry['action'], IconName> = {
  open_gate: 'lock-open',
  charge_stay: 'card',
  waive_stay: 'gift',
  mark_left: 'exit',
  refund: 'arrow-undo',
};

export function DeskLogScreen({ route }: ScreenProps<'DeskLog'>): ReactElement {
  const { t } = useTranslation();
  const log = useDeskLogInfiniteQuery(route.params.garageId);
  return (
    <Frame title={t('log.title')}>
      <PagedList
        query={log}
        renderItem={entry => <LogCard entry={entry} />}
        empty={{
          icon: 'reader-outline',
          title: t('log.none'),
          hint: t('log.noneHint'),
        }}
      />
    </Frame>
  );
}

function LogCard({ entry }: { entry: LogEntry }): ReactElement {
  const { t } = useTranslation();
  const { dateAndTime } = useFormats();
  const { action, amountCents, currency } = entry;
  const amount =
    amountCents !== null &&
    currency !== null &&
    formatMoney(amountCents, currency);
  return (
    <Card>
      <CardHeading icon={ICONS[action]} title={t(`log.action.${action}`)}>
        <AppText variant="label" color="brandDeep">
          {[entry.gateName, entry.plate, amount].filter(Boolean).join(' · ')}
        </AppText>
      </CardHeading>
      <Fact icon="chatbubble-outline" text={entry.reason} />
      <Fact icon="person-outline" text={entry.operatorName} />
      <Fact
        icon="time-outline"
        text={dateAndTime(entry.at, entry.utcOffsetMinutes)}
      />
    </Card>
  );
}
