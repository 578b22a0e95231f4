import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { List } from 'react-native-paper';
import { useFormat } from '../i18n/FormatProvider';
import { useStack } from '../navigation/routes';
import { PermissionList } from '../onboarding/PermissionList';
import { LANGUAGES, REFRESH_MS, TEMP_UNITS, THEMES, useSettings } from '../store/settings';
import { Screen } from '../ui/Screen';
import { PickerItem } from './PickerItem';

/** Each language goes by its own name, so that it can be found from any other. */
const LANGUAGE_NAMES = { en: 'English', es: 'Español' };

export function SettingsScreen(): ReactNode {
  const { t } = useFormat();
  const stack = useStack();
  const [settings, change] = useSettings();
  return (
    <Screen title={t('settings.title')}>
      <ScrollView>
        <List.Section>
          <List.Subheader>{t('settings.readings')}</List.Subheader>
          <PickerItem
            icon="thermometer"
            title={t('settings.tempUnit')}
            options={TEMP_UNITS}
            value={settings.tempUnit}
            nameOf={(unit) => t(`settings.units.${unit}`)}
            onChange={(tempUnit) => change({ tempUnit })}
          />
          <PickerItem
            icon="update"
            title={t('settings.refresh')}
            options={REFRESH_MS}
            value={settings.refreshMs}
            nameOf={(ms) => t('settings.seconds', { count: ms / 1000 })}
            onChange={(refreshMs) => change({ refreshMs })}
          />
        </List.Section>
        <List.Section>
          <List.Subheader>{t('settings.appearance')}</List.Subheader>
          <PickerItem
            icon="theme-light-dark"
            title={t('settings.theme')}
            options={THEMES}
            value={settings.theme}
            nameOf={(theme) => t(`settings.themes.${theme}`)}
            onChange={(theme) => change({ theme })}
          />
          <PickerItem
            icon="translate"
            title={t('settings.language')}
            options={LANGUAGES}
            value={settings.language}
            nameOf={(language) =>
              language === 'system' ? t('settings.themes.system') : LANGUAGE_NAMES[language]
            }
            onChange={(language) => change({ language })}
          />
        </List.Section>
        <List.Section>
          <List.Subheader>{t('pro.title')}</List.Subheader>
          <List.Item
            role="button"
            title={t('pro.offerTitle')}
            description={t(settings.proUnlocked ? 'pro.unlocked' : 'pro.adText')}
            left={(props) => <List.Icon {...props} icon="star-four-points" />}
            onPress={() => stack.navigate('Purchase')}
          />
        </List.Section>
        <List.Section>
          <List.Subheader>{t('settings.permissions')}</List.Subheader>
          <PermissionList />
        </List.Section>
      </ScrollView>
    </Screen>
  );
}
