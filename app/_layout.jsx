import '@/global.css';

export { default, ErrorBoundary } from '@/components/shell/AppShell';
