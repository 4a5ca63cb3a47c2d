import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import licenses from '../../../assets/licenses.json';
import { t } from '../../i18n/translate';
import { Header } from '../../ui/Header';
import { List } from '../../ui/List';
import { useOverlay } from '../../ui/OverlayProvider';
import { Screen } from '../../ui/Screen';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { MIN_TOUCH_SIZE, SCREEN_PADDING, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

function LicenseRow({ name, textIndex }: { name: string; textIndex: number }): ReactNode {
  const { colors } = useTheme();
  const { showOverlay } = useOverlay();

  function showLicense(): void {
    showOverlay(
      <Sheet title={name}>
        <Text variant="footnote" style={styles.licenseText}>
          {licenses.texts[textIndex]}
        </Text>
      </Sheet>,
    );
  }

  return (
    <Touchable feedback="highlight" onPress={showLicense} style={styles.row}>
      <Text style={styles.name}>{name}</Text>
      <ChevronRight size={18} color={colors.secondaryText} />
    </Touchable>
  );
}

export function LicensesScreen(): ReactNode {
  return (
    <Screen>
      <Header title={t('settings.licenses')} />
      <List
        data={licenses.packages}
        keyExtractor={({ name }) => name}
        renderItem={({ item }) => <LicenseRow {...item} />}
        estimatedItemSize={MIN_TOUCH_SIZE}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SCREEN_PADDING,
    paddingVertical: 8,
  },
  name: { flex: 1, minWidth: 0 },
  licenseText: { paddingHorizontal: 20, paddingBottom: 12 },
});
