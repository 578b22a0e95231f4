import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useFormat } from '../i18n/FormatProvider';
import { useGranted } from '../live/useAccess';
import { useSettings } from '../store/settings';
import { Action } from '../ui/Action';
import { ActionBar } from '../ui/ActionBar';
import { Screen } from '../ui/Screen';
import { Words } from '../ui/Words';
import { OFFERED_PERMISSIONS, PermissionList } from './PermissionList';

export function OnboardingScreen(): ReactNode {
  const { t } = useFormat();
  const [, change] = useSettings();
  const granted = useGranted();
  const allowed = OFFERED_PERMISSIONS.filter(([permission]) => granted?.[permission]).length;
  const finish = allowed === 0 ? 'skipAll' : allowed < OFFERED_PERMISSIONS.length ? 'skipRest' : 'done';
  return (
    <Screen root title="Glassback">
      <ScrollView>
        <View style={styles.intro}>
          <Words look="figure" tone="accent">
            {t('onboarding.title')}
          </Words>
          <Words tone="muted">{t('onboarding.intro')}</Words>
        </View>
        <PermissionList />
      </ScrollView>
      <ActionBar>
        <Action label={t(`onboarding.${finish}`)} onPress={() => change({ onboarded: true })} />
      </ActionBar>
    </Screen>
  );
}

const styles = StyleSheet.create({ intro: { gap: 6, padding: 16 } });
