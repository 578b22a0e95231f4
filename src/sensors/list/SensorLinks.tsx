import type { ReactNode } from 'react';
import { useFormat } from '../../i18n/FormatProvider';
import { useStack } from '../../navigation/routes';
import { LinkRow } from '../../ui/LinkRow';
import { themedStyles } from '../../ui/theme';

export function SensorLinks(): ReactNode {
  const styles = useStyles();
  const { t } = useFormat();
  const stack = useStack();
  return (
    <>
      <LinkRow
        icon="stethoscope"
        title={t('sensorCheck.invite')}
        detail={t('sensorCheck.summary')}
        style={styles.invite}
        onPress={() => stack.navigate('SensorCheck')}
      />
      <LinkRow
        icon="file-chart-outline"
        title={t('recording.list')}
        onPress={() => stack.navigate('Recordings')}
      />
    </>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  invite: { marginTop: 6, backgroundColor: colors.primaryContainer },
}));
