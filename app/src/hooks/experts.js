import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { fetchExpert, fetchExpertReviews, fetchExperts } from '../api/experts';
import { pagedQuery } from './queryClient';

export const useListedExperts = (filters) =>
  useInfiniteQuery(pagedQuery(['experts', 'list', filters], (cursor) => fetchExperts(filters, cursor)));

export const useExpert = (id) => useQuery({ queryKey: ['experts', id], queryFn: () => fetchExpert(id) });

export const useExpertReviews = (id) =>
  useInfiniteQuery(pagedQuery(['experts', id, 'reviews'], (cursor) => fetchExpertReviews(id, cursor)));
