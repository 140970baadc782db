import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../IconButton';
import { TextField, type TextFieldProps } from './TextField';

// The fields that several forms share, each with its keyboard and autofill.
type Props = Partial<TextFieldProps>;

export function NameField(props: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      name="name"
      label={t('form.name')}
      autoComplete="name"
      autoCapitalize="words"
      {...props}
    />
  );
}

export function EmailField(props: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      name="email"
      label={t('form.email')}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      {...props}
    />
  );
}

export function PhoneField(props: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      name="phone"
      label={t('form.phone')}
      inputMode="tel"
      autoComplete="tel"
      {...props}
    />
  );
}

export function CodeField(props: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      name="code"
      label={t('form.code')}
      inputMode="numeric"
      autoComplete="one-time-code"
      {...props}
    />
  );
}

export function ReasonField(): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      name="reason"
      label={t('desk.reason')}
      hint={t('desk.reasonHint')}
      autoCorrect
    />
  );
}

export function PasswordField(props: Props): ReactElement {
  const { t } = useTranslation();
  const [isHidden, setIsHidden] = useState(true);
  return (
    <TextField
      name="password"
      label={t('form.password')}
      secureTextEntry={isHidden}
      autoComplete="current-password"
      autoCapitalize="none"
      accessory={
        <IconButton
          icon={isHidden ? 'eye-outline' : 'eye-off-outline'}
          label={t(isHidden ? 'form.reveal' : 'form.conceal')}
          onPress={() => setIsHidden(!isHidden)}
        />
      }
      {...props}
    />
  );
}

export function NewPasswordField(props: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <PasswordField
      label={t('form.newPassword')}
      hint={t('form.passwordHint')}
      autoComplete="new-password"
      submits
      {...props}
    />
  );
}
