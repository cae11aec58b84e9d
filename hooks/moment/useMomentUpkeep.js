import { useNotificationUpkeep } from '@/hooks/moment/useNotificationUpkeep';
import { useWidgetUpkeep } from '@/hooks/moment/useWidget';

/** Keeps what lives outside the app, the widget and her notifications, in step with her diary. */
export function useMomentUpkeep() {
	useWidgetUpkeep();
	useNotificationUpkeep();
}
