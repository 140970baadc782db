import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebouncedCallback } from 'use-debounce';
import { InputBox } from './form/InputBox';
import { IconButton } from './IconButton';

const TYPING_PAUSE_MS = 200;

interface Props {
  label: string;
  maxLength: number;
  onSearch: (text: string) => void;
  onFocus?: () => void;
}

/** It holds the text itself, so a keystroke renders nothing else. */
export function SearchBox({ label, onSearch, ...input }: Props): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const searchAfterPause = useDebouncedCallback(onSearch, TYPING_PAUSE_MS);

  function change(typed: string): void {
    setText(typed);
    searchAfterPause(typed.trim());
  }

  return (
    <InputBox
      icon="search"
      aria-label={label}
      placeholder={label}
      value={text}
      onChangeText={change}
      autoCorrect={false}
      enterKeyHint="search"
      accessory={
        text !== '' && (
          <IconButton
            icon="close-circle"
            label={t('common.clear')}
            onPress={() => change('')}
          />
        )
      }
      {...input}
    />
  );
}
