import { clsx } from 'clsx';
import { twMerge } from 'tailwind-merge';

/** Joins class names. Where two set the same property, the later one wins. */
export const cn = (...classNames) => twMerge(clsx(classNames));
