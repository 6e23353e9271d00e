import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { PackageLicense } from '../../../services/about/about.ts';
import { useServices } from '../../../services/services-context.tsx';

export function useLicenses(): UseQueryResult<PackageLicense[]> {
  const { about } = useServices();
  return useQuery({ queryKey: ['licenses'], queryFn: () => about.loadLicenses(), gcTime: 0 });
}
