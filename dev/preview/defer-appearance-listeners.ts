import { Appearance } from 'react-native';

/**
 * react-native-web's `useColorScheme` resubscribes on every render, so a component misses a change
 * if an earlier listener re-renders it during the event. Deferred listeners all receive it.
 */
export function deferAppearanceListeners(): void {
  const { addChangeListener } = Appearance;
  const addDeferredListener: typeof addChangeListener = (listener) =>
    addChangeListener((preferences) => void setTimeout(() => listener(preferences)));
  Object.assign(Appearance, { addChangeListener: addDeferredListener });
}
