import type { ReactNode } from 'react';
import { t } from '../../../i18n/translate';
import { useServices } from '../../../shell/app-services';
import { useSubjectValue } from '../../../store/use-observable';
import { Header } from '../../../ui/Header';
import { RadioRow } from '../../../ui/RadioRow';
import { Screen } from '../../../ui/Screen';
import { Section, SectionScrollView } from '../../../ui/Section';
import { themeModeSchema } from './appearance';
import { WallpaperSection } from './WallpaperSection';

export function AppearanceScreen(): ReactNode {
  const services = useServices();
  const appearance = useSubjectValue(services.appearance);
  return (
    <Screen isGrouped>
      <Header title={t('settings.appearance')} />
      <SectionScrollView>
        <Section title={t('settings.theme')}>
          {themeModeSchema.options.map((themeMode) => (
            <RadioRow
              key={themeMode}
              label={t(`settings.themeModes.${themeMode}`)}
              isChecked={themeMode === appearance.themeMode}
              onPress={() => services.appearance.next({ ...appearance, themeMode })}
            />
          ))}
        </Section>
        <WallpaperSection colorScheme="light" />
        <WallpaperSection colorScheme="dark" />
      </SectionScrollView>
    </Screen>
  );
}
