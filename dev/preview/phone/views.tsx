import dayjs from 'dayjs';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { Button } from '../../../src/components/Button';
import { Sheet } from '../../../src/components/Sheet';
import type {
  DateTimePickerProps,
  HostedPageProps,
  PdfViewProps,
  ScannerProps,
} from '../../../src/device/Device';
import { openCameraChannel } from '../conditions';

const INPUTS = {
  date: { type: 'date', format: 'YYYY-MM-DD' },
  time: { type: 'time', format: 'HH:mm' },
  datetime: { type: 'datetime-local', format: 'YYYY-MM-DDTHH:mm' },
};

export function Scanner({ onCode }: ScannerProps): ReactElement {
  const report = useEffectEvent(onCode);
  useEffect(() => {
    const channel = openCameraChannel();
    channel.onmessage = ({ data }) => report(data);
    return () => channel.close();
  }, []);
  return <div className="fill camera" />;
}

export function HostedPage({ url, shouldLoad }: HostedPageProps): ReactElement {
  return (
    <iframe
      className="fill"
      title="Payment page"
      src={url}
      onLoad={({ currentTarget }) =>
        shouldLoad(String(currentTarget.contentWindow?.location))
      }
    />
  );
}

export function PdfView({ file }: PdfViewProps): ReactElement {
  return (
    <iframe
      className="fill"
      title={file.name}
      src={`${file.uri}#toolbar=0&view=FitH`}
    />
  );
}

export function DateTimePicker({
  mode,
  title,
  value,
  onPick,
  onCancel,
}: DateTimePickerProps): ReactElement {
  const { type, format } = INPUTS[mode];
  const [text, setText] = useState(dayjs(value).format(format));
  const picked = dayjs(mode === 'time' ? `2000-01-01T${text}` : text);
  return (
    <Sheet title={title} onClose={onCancel}>
      <input
        className="picker"
        aria-label="Value"
        type={type}
        value={text}
        onChange={({ target }) => setText(target.value)}
      />
      <Button
        label="Done"
        disabled={text === ''}
        onPress={() => onPick(picked.toDate())}
      />
    </Sheet>
  );
}
