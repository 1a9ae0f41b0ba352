import { useState } from 'react';
import { SecureCardIllustration } from '../../assets/illustrations';
import { Notice, useKeyboardShowListener } from '../../components/common';
import { useIsCompactHeight } from '../../theme';
import { CardFacts } from './CardFacts';
import { ProviderForm } from './ProviderForm';

export const CardEntryStep = ({ refusalMessage, ...formProps }) => {
  // A ScrollView does not scroll to a field inside a WebView, so the form moves to the top instead.
  const [hasKeyboardOpened, setHasKeyboardOpened] = useState(false);
  useKeyboardShowListener(() => setHasKeyboardOpened(true));
  const isCompact = useIsCompactHeight();
  return (
    <>
      {!isCompact && !hasKeyboardOpened && <SecureCardIllustration />}
      {refusalMessage && <Notice tone="danger" message={refusalMessage} />}
      <ProviderForm {...formProps} />
      <CardFacts />
    </>
  );
};
