import { useEffect } from 'react';
import { tintBrowserBars } from '@/device/browserBars';

export const useBrowserBars = (color) => useEffect(() => tintBrowserBars(color), [color]);
