export const SYNC_ICONS = {
	done: 'check-circle',
	syncing: 'refresh-cw',
	offline: 'cloud-off',
	attention: 'alert-circle',
};
