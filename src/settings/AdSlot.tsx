import type { ReactNode } from 'react';
import { useFormat } from '../i18n/FormatProvider';
import { useStack } from '../navigation/routes';
import { useSettings } from '../store/settings';
import { LinkRow } from '../ui/LinkRow';
import { themedStyles } from '../ui/theme';

/** The app's own ad slot. It links to the purchase screen, and renders nothing if `proUnlocked` is true. */
export function AdSlot(): ReactNode {
  const styles = useStyles();
  const { t } = useFormat();
  const stack = useStack();
  const [{ proUnlocked }] = useSettings();
  if (proUnlocked) return null;

  return (
    <LinkRow
      testID="adSlot"
      icon="star-four-points"
      title={t('pro.title')}
      badges={[t('pro.adBadge')]}
      detail={t('pro.adText')}
      style={styles.slot}
      onPress={() => stack.navigate('Purchase')}
    />
  );
}

const useStyles = themedStyles(({ colors }) => ({
  slot: {
    marginTop: 12,
    marginBottom: 8,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.background,
  },
}));
