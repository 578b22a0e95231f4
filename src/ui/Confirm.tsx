import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Popup } from './Popup';
import { Words } from './Words';

interface Props {
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm(): void;
  onClose(): void;
}

export function Confirm({ title, message, confirmLabel, onConfirm, onClose }: Props): ReactNode {
  const confirm = (): void => {
    onClose();
    onConfirm();
  };
  return (
    <Popup title={title} onClose={onClose} action={{ label: confirmLabel, onPress: confirm }}>
      <Words style={styles.message}>{message}</Words>
    </Popup>
  );
}

const styles = StyleSheet.create({ message: { paddingHorizontal: 24 } });
