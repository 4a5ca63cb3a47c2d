import { type ContactSuggestion, findContactSuggestions, setContactName } from '@messenger/client';
import BookUser from 'lucide-react-native/icons/book-user';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { type ReactNode, useCallback } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { getRegionCode } from '../../i18n/region';
import { t } from '../../i18n/translate';
import { useClient, useServices } from '../../shell/app-services';
import { useRunAction } from '../../shell/use-run-action';
import { useRemoteQuery } from '../../store/use-remote-query';
import { AVATAR_ROW_HEIGHT, AvatarRow } from '../../ui/AvatarRow';
import { TextButton } from '../../ui/Button';
import { Checkmark } from '../../ui/Checkmark';
import { EmptyState, RequestState } from '../../ui/EmptyState';
import { Header } from '../../ui/Header';
import { List } from '../../ui/List';
import { PermissionNotice } from '../../ui/PermissionNotice';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { SCREEN_PADDING, useTheme } from '../../ui/theme';
import { useOpenDirectChat } from '../chats/chat-navigation';
import { useUser } from '../users/use-user';
import { formatUsername, getUserAvatar, getUserName } from '../users/user-display';

function SuggestionRow({ user, name = getUserName(user) }: ContactSuggestion): ReactNode {
  const client = useClient();
  const { colors } = useTheme();
  const runAction = useRunAction();
  const openChat = useOpenDirectChat();
  const isSaved = useUser(user.id)?.contactName !== undefined;
  return (
    <AvatarRow
      aria-label={isSaved ? name : t('contacts.addNamed', { name })}
      subject={{ ...getUserAvatar(user), name }}
      subtitle={[user.displayName !== name && user.displayName, formatUsername(user.username)]
        .filter(Boolean)
        .join(' · ')}
      accessory={isSaved ? <Checkmark isChecked /> : <UserPlus size={24} color={colors.accent} />}
      onPress={() => (isSaved ? openChat(user) : runAction(setContactName(client, user, name)))}
    />
  );
}

function UnverifiedNumbersNote(): ReactNode {
  return (
    <View style={styles.note}>
      <Text variant="footnote" color="secondaryText">
        {t('contacts.suggestionsDescription')}
      </Text>
    </View>
  );
}

export function SuggestionsScreen(): ReactNode {
  const client = useClient();
  const { addressBook } = useServices();
  const fetchSuggestions = useCallback(async () => {
    const entries = await addressBook.readEntries();
    return entries && findContactSuggestions(client, entries, getRegionCode());
  }, [client, addressBook]);
  const { data: suggestions, ...request } = useRemoteQuery(fetchSuggestions);

  return (
    <Screen>
      <Header title={t('contacts.suggestionsTitle')} />
      <RequestState {...request} />
      {suggestions === null && (
        <ScrollView>
          <PermissionNotice permission="contacts" />
          <TextButton label={t('general.retry')} onPress={request.reloadData} />
        </ScrollView>
      )}
      {suggestions && (
        <List
          data={suggestions}
          keyExtractor={({ user }) => user.id}
          renderItem={({ item }) => <SuggestionRow {...item} />}
          estimatedItemSize={AVATAR_ROW_HEIGHT}
          ListHeaderComponent={suggestions.length > 0 ? <UnverifiedNumbersNote /> : null}
          ListEmptyComponent={<EmptyState icon={BookUser} title={t('contacts.noSuggestions')} />}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ note: { paddingHorizontal: SCREEN_PADDING, paddingBottom: 8 } });
