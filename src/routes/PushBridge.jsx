import { useCallback, useState } from 'react';
import { PushPromptSheet } from '../components/notifications/PushPromptSheet';
import { useDoubleDayReminders } from '../hooks/useDoubleDayReminders';
import { usePushConnection } from '../hooks/usePushConnection';
import { usePushMessages } from '../hooks/usePushMessages';
import { usePushPermission } from '../hooks/usePushPermission';
import { PushPromptContext } from '../hooks/usePushPrompt';

/**
 * Connects the PushService to the signed-in app. `children` is the navigator:
 * its effects run first, so it is ready for a tap that launched the app.
 */
export const PushBridge = ({ children }) => {
  usePushConnection();
  usePushMessages();
  useDoubleDayReminders();

  const { status, enablePush } = usePushPermission();
  const [isPromptOffered, setIsPromptOffered] = useState(false);
  const offerPushPrompt = useCallback(() => setIsPromptOffered(true), []);

  return (
    <PushPromptContext value={offerPushPrompt}>
      {children}
      <PushPromptSheet
        isVisible={isPromptOffered && status === 'undetermined'}
        onConfirm={() => {
          setIsPromptOffered(false);
          enablePush();
        }}
        onClose={() => setIsPromptOffered(false)}
      />
    </PushPromptContext>
  );
};
