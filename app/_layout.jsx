import '@/global.css';

export { default } from '@/components/shell/AppShell';
export { default as ErrorBoundary } from '@/components/shell/TroubleScreen';
