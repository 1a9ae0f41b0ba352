import { useEffect, useEffectEvent } from 'react';
import { Keyboard } from 'react-native';

export const useKeyboardShowListener = listener => {
  const handleShow = useEffectEvent(listener);
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      handleShow(),
    );
    return () => subscription.remove();
  }, []);
};
