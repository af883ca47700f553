import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { BusinessDetails } from '../domain/account/business';
import { getBusinessDetails } from '../services/business/businessDetails';
import { queryKeys } from './queryKeys';
import { useServiceContext } from './useServiceContext';

export function useBusinessDetails(): UseQueryResult<BusinessDetails> {
  const context = useServiceContext();
  return useQuery({
    queryKey: queryKeys.businessDetails,
    queryFn: () => getBusinessDetails(context),
  });
}
