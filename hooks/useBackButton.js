import { useEffect } from 'react';
import { onBackButton } from '@/device/backButton';

/** Takes over Android's back button for as long as the caller is mounted. */
export const useBackButton = (onBack) => useEffect(() => onBackButton(onBack), [onBack]);
