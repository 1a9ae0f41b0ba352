import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { SecureCardIllustration } from '../../assets/illustrations';
import { Notice } from '../../components/common';
import { CardFacts } from './CardFacts';
import { ProviderForm } from './ProviderForm';

const useHasKeyboardOpened = () => {
  const [hasOpened, setHasOpened] = useState(false);
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      setHasOpened(true),
    );
    return () => subscription.remove();
  }, []);
  return hasOpened;
};

export const CardEntryStep = ({ refusalMessage, ...formProps }) => {
  // A ScrollView does not scroll to a field inside a WebView, so the form moves to the top instead.
  const hasKeyboardOpened = useHasKeyboardOpened();
  return (
    <>
      {!hasKeyboardOpened && <SecureCardIllustration />}
      {refusalMessage && <Notice tone="danger" message={refusalMessage} />}
      <ProviderForm {...formProps} />
      <CardFacts />
    </>
  );
};
