import { useEffect, useEffectEvent } from 'react';
import { Alert } from 'react-native';

import type { AlertProps } from './system-controls';

export function DeviceAlert({ title, message, buttons, onClose }: AlertProps) {
  const showAlert = useEffectEvent(() => {
    Alert.alert(
      title,
      message,
      buttons.map(({ label, style }, index) => ({
        text: label,
        style,
        onPress: () => onClose(index),
      })),
      { cancelable: true, onDismiss: () => onClose(null) },
    );
  });
  useEffect(() => showAlert(), []);
  return null;
}
