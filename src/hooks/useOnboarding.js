import { useState } from 'react';
import { useProfile } from './useProfile';

/** Onboarding starts when the profile has no active charity, and continues after step 1 sets one. */
export const useOnboarding = () => {
  const { data: profile } = useProfile();
  const [status, setStatus] = useState('notStarted');
  if (status === 'notStarted' && profile?.activeCharityId === null) {
    setStatus('started');
  }
  return {
    isOnboarding: status === 'started',
    finishOnboarding: () => setStatus('finished'),
  };
};
