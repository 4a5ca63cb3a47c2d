import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { getErrorText } from '../i18n/error-text';
import { t } from '../i18n/translate';
import { Button, type ButtonProps } from './Button';
import { Text } from './Text';
import { createThemedStyles, useTheme } from './theme';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  description?: string;
  action?: ButtonProps;
}

export function EmptyState({ icon: Icon, title, description, action }: EmptyStateProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      <View style={styles.iconCircle}>
        <Icon size={32} color={colors.accent} />
      </View>
      <Text variant="headline" style={styles.text}>
        {title}
      </Text>
      {description && (
        <Text variant="subhead" color="secondaryText" style={styles.text}>
          {description}
        </Text>
      )}
      {action && <Button {...action} />}
    </View>
  );
}

export function LoadingState(): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <ActivityIndicator
      aria-label={t('general.loading')}
      color={colors.secondaryText}
      style={styles.container}
    />
  );
}

interface RequestStateProps {
  isLoading: boolean;
  error?: unknown;
  reloadData: () => void;
}

/** The loading or error state of a remote query. Renders nothing once the query has succeeded. */
export function RequestState({ isLoading, error, reloadData }: RequestStateProps): ReactNode {
  if (isLoading) return <LoadingState />;
  if (!error) return null;
  return (
    <EmptyState
      icon={CircleAlert}
      title={getErrorText(error)}
      action={{ label: t('general.retry'), onPress: reloadData }}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 14, padding: 32 },
  iconCircle: { padding: 20, borderRadius: 36, backgroundColor: colors.accentTint },
  text: { textAlign: 'center' },
}));
