import { useMutationState } from '@tanstack/react-query';
import { useState } from 'react';
import { mutationKeys } from '../api/queryKeys';
import { useProfile } from './useProfile';

/** Onboarding shows while the profile has no active charity, and continues if step 1 sets one. */
export const useOnboarding = () => {
  const { data: profile } = useProfile();
  const submissions = useMutationState({
    filters: { mutationKey: mutationKeys.chooseFirstCharity },
  });
  const [isFinished, setIsFinished] = useState(false);
  const hasStarted =
    profile?.activeCharityId === null || submissions.length > 0;
  return {
    isOnboarding: hasStarted && !isFinished,
    finishOnboarding: () => setIsFinished(true),
  };
};
