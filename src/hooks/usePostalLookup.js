import { useQuery } from '@tanstack/react-query';
import { queryKeys } from '../api/queryKeys';
import { useSession } from '../context/SessionContext';
import { fetchPostalArea } from '../services/postal';

const ZIP_CODE_LENGTH = 5;

const getLookupStatus = ({ data, error, isFetching }) => {
  if (data) {
    return 'found';
  }
  if (error) {
    return error.status === 404 ? 'notFound' : 'failed';
  }
  return isFetching ? 'loading' : 'idle';
};

/** Looks up the first five characters of `text`, so that a half-typed ZIP+4 shows no error. */
export const usePostalLookup = text => {
  const { httpClient } = useSession();
  const zipCode = text.trim().slice(0, ZIP_CODE_LENGTH);
  const query = useQuery({
    queryKey: queryKeys.postal(zipCode),
    queryFn: () => fetchPostalArea(httpClient, zipCode),
    enabled: zipCode.length === ZIP_CODE_LENGTH,
  });
  return { status: getLookupStatus(query), area: query.data };
};
