import '../../global.css';

export { RouteError as ErrorBoundary } from '@/components/navigation/route-error';
export { AppRoot as default } from '@/features/shell/app-root';
