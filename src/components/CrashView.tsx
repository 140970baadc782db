import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { colors, space } from '../constants/theme';
import { useCurrentSession } from '../hooks/useCurrentSession';
import { Blank } from './Blank';
import { HelpButton } from './HelpButton';

export function CrashView({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  const session = useCurrentSession();
  return (
    <SafeAreaView style={styles.page}>
      <Blank
        icon="construct-outline"
        title={t('crash.title')}
        hint={t('crash.hint')}
        action={{ label: t('crash.carryOn'), onPress: resetErrorBoundary }}
      />
      {session && <HelpButton phone={session.garage.helpPhone} />}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, padding: space.page, backgroundColor: colors.page },
});
