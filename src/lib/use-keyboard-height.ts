import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';

const [SHOW, HIDE] =
  Platform.OS === 'ios'
    ? (['keyboardWillShow', 'keyboardWillHide'] as const)
    : (['keyboardDidShow', 'keyboardDidHide'] as const);

export function useKeyboardHeight(): number {
  const [height, setHeight] = useState(0);
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener(SHOW, event =>
        setHeight(event.endCoordinates.height)
      ),
      Keyboard.addListener(HIDE, () => setHeight(0))
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);
  return height;
}
