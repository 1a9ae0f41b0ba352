import { useMutation } from '@tanstack/react-query';
import { usePlatform } from '../context/PlatformContext';
import { useSession } from '../context/SessionContext';
import { fetchDonationsCsv } from '../services/donations';

export const useShareText = () => {
  const { share } = usePlatform();
  return useMutation({ mutationFn: message => share.shareText(message) });
};

export const useExportDonations = () => {
  const { httpClient } = useSession();
  const { share } = usePlatform();
  return useMutation({
    mutationFn: async filter =>
      share.shareCsv({
        baseName: `nearkind-donations-${filter.year ?? 'all-years'}`,
        bytes: await fetchDonationsCsv(httpClient, filter),
      }),
  });
};
