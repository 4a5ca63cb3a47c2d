import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n/translate';
import { useServices } from '../../shell/app-services';
import { useSubjectValue } from '../../store/use-observable';
import { Banner } from '../../ui/Banner';
import { FormScrollView } from '../../ui/form/FormScrollView';
import { Gradient } from '../../ui/Gradient';
import { Header } from '../../ui/Header';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { palette } from '../../ui/theme';
import { useIsShortWindow } from '../../ui/use-is-short-window';

interface AuthScreenProps {
  title: string;
  description: string;
  hasBackButton?: boolean;
  hasLogo?: boolean;
  children: ReactNode;
  footer?: ReactNode;
}

/** The layout of the screens that come before the chat list. */
export function AuthScreen({
  title,
  description,
  hasBackButton = false,
  hasLogo = true,
  children,
  footer,
}: AuthScreenProps): ReactNode {
  const isShortWindow = useIsShortWindow();
  const hasNetwork = useSubjectValue(useServices().hasNetwork);
  return (
    <Screen avoidsKeyboard={false}>
      {!hasNetwork && <Banner text={t('general.waitingForNetwork')} />}
      {hasBackButton && <Header />}
      <FormScrollView contentContainerStyle={[styles.content, !hasBackButton && styles.withoutHeader]}>
        {hasLogo && !isShortWindow && (
          <Gradient style={styles.logo}>
            <MessageCircle size={46} color={palette.white} fill={palette.white} />
          </Gradient>
        )}
        <Text role="heading" variant="largeTitle" style={styles.title}>
          {title}
        </Text>
        <Text variant="subhead" color="secondaryText" style={styles.description}>
          {description}
        </Text>
        {children}
        <View style={styles.footer}>{footer}</View>
      </FormScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: 12, paddingHorizontal: 24, paddingVertical: 12 },
  withoutHeader: { paddingTop: 68 },
  logo: { alignSelf: 'center', padding: 21, marginBottom: 10, borderRadius: 24 },
  title: { textAlign: 'center' },
  description: { textAlign: 'center', marginBottom: 14 },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: 'auto',
  },
});
