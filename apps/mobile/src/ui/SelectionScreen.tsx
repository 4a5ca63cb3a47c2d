import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { getErrorText } from '../i18n/error-text';
import { t } from '../i18n/translate';
import { useRunAction } from '../shell/use-run-action';
import type { AvatarSubject } from './Avatar';
import { AvatarRow } from './AvatarRow';
import { Button } from './Button';
import { Checkmark } from './Checkmark';
import { EmptyState, LoadingState } from './EmptyState';
import { Header } from './Header';
import { Screen } from './Screen';
import { SearchField } from './SearchField';
import { SearchResultList } from './SearchResultList';
import { Text } from './Text';
import { SCREEN_PADDING } from './theme';

export interface SelectionOption<Value> {
  subject: AvatarSubject;
  subtitle?: string;
  value: Value;
}

export interface SelectionProps<Value> {
  title: string;
  submitLabel: string;
  allowsEmpty?: boolean;
  onSubmit: (values: Value[]) => Promise<void> | void;
  onBack?: () => void;
}

interface SelectionScreenProps<Value> extends SelectionProps<Value> {
  options?: SelectionOption<Value>[];
  /** The state of a request for more options. It is shown while there are none. */
  isLoading?: boolean;
  error?: unknown;
  initialSelection?: SelectionOption<Value>[];
  query: string;
  onChangeQuery: (query: string) => void;
  onEndReached?: () => void;
}

/** A searchable list from which the user selects several options. The selection survives a change of query. */
export function SelectionScreen<Value>(props: SelectionScreenProps<Value>): ReactNode {
  const runAction = useRunAction();
  const [selection, setSelection] = useState(props.initialSelection ?? []);
  const [isSubmitting, setIsSubmitting] = useState(false);

  async function submitSelection(): Promise<void> {
    setIsSubmitting(true);
    try {
      await props.onSubmit(selection.map((option) => option.value));
    } finally {
      setIsSubmitting(false);
    }
  }

  function renderOption(option: SelectionOption<Value>): ReactNode {
    const otherOptions = selection.filter(({ subject }) => subject.id !== option.subject.id);
    const isSelected = otherOptions.length < selection.length;
    return (
      <AvatarRow
        role="checkbox"
        aria-checked={isSelected}
        subject={option.subject}
        subtitle={option.subtitle}
        accessory={<Checkmark isChecked={isSelected} />}
        onPress={() => setSelection(isSelected ? otherOptions : [...selection, option])}
      />
    );
  }

  function renderEmptyState(): ReactElement | null {
    if (!props.options) return null;
    if (props.isLoading) return <LoadingState />;
    const emptyText = t(props.query ? 'contacts.noResults' : 'contacts.empty');
    return <EmptyState icon={SearchX} title={props.error ? getErrorText(props.error) : emptyText} />;
  }

  return (
    <Screen>
      <Header title={props.title} onBack={props.onBack} />
      <View style={styles.bar}>
        <SearchField
          value={props.query}
          onChangeText={props.onChangeQuery}
          placeholder={t('contacts.searchPlaceholder')}
        />
      </View>
      <SearchResultList
        query={props.query}
        data={props.options ?? []}
        extraData={selection}
        keyExtractor={(option) => option.subject.id}
        renderItem={({ item }) => renderOption(item)}
        onEndReached={props.onEndReached}
        ListEmptyComponent={renderEmptyState()}
      />
      <View style={styles.bar}>
        <Text variant="footnote" color="secondaryText" numberOfLines={2}>
          {selection.map((option) => option.subject.name).join(', ')}
        </Text>
        <Button
          label={props.submitLabel}
          isLoading={isSubmitting}
          isDisabled={selection.length === 0 && !props.allowsEmpty}
          onPress={() => runAction(submitSelection())}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ bar: { gap: 8, paddingHorizontal: SCREEN_PADDING, paddingBottom: 10 } });
