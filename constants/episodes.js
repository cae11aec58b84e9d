export const EPISODE_ICONS = { hot_flash: 'thermometer', anxiety: 'activity' };
