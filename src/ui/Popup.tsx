import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';
import { useFormat } from '../i18n/FormatProvider';
import { Action, type ActionProps } from './Action';

interface Props {
  title: string;
  action?: ActionProps;
  onClose(): void;
}

/** A dialog with Cancel. Mount it only while it is open. */
export function Popup({ title, action, onClose, children }: PropsWithChildren<Props>): ReactNode {
  const { t } = useFormat();
  return (
    <Portal>
      <Dialog visible onDismiss={onClose} style={styles.dialog}>
        <Dialog.Title>{title}</Dialog.Title>
        <ScrollView>{children}</ScrollView>
        <View style={styles.actions}>
          <Action emphasis="text" label={t('cancel')} onPress={onClose} />
          {action && <Action emphasis="text" {...action} />}
        </View>
      </Dialog>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: { width: '88%', maxWidth: 420, maxHeight: '90%', alignSelf: 'center' },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', padding: 16 },
});
