// Screens may not import from device/.
export { appStore } from '@/device/appStore';
