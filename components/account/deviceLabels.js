const ICONS = { desktop: 'monitor', tablet: 'tablet' };

export const iconOfDevice = ({ kind }) => ICONS[kind] ?? 'smartphone';

export const nameOfDevice = ({ name }) => name ?? 'Unnamed device';
