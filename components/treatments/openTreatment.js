import { router } from 'expo-router';

export const openTreatment = ({ id }) => router.navigate({ pathname: '/treatment', params: { id } });
