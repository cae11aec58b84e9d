import { useQuery } from '@tanstack/react-query';
import { fetchOperator } from '@/api/operator';
import { publicClient } from '@/services/account/publicClient';

/** The query for who runs the server, as `{ name, email }`. */
export const useOperator = () =>
	useQuery({ queryKey: ['operator'], queryFn: () => fetchOperator(publicClient) });
