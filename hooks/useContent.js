import { useQuery } from '@tanstack/react-query';
import { CONTENT } from '@/services/content';

/** Loads the words of the 'guides' or the 'lessons' on first use. Its `data` holds them by id. */
export const useContent = (name) =>
	useQuery({ queryKey: ['content', name], queryFn: CONTENT[name], staleTime: Infinity, gcTime: Infinity });
