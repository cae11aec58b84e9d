import { router } from 'expo-router';

export const openTrial = ({ record }) => router.navigate({ pathname: '/trial', params: { id: record.id } });
