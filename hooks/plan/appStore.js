export { appStore } from '@/device/appStore';
