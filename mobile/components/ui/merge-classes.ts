import { clsx, type ClassValue } from 'clsx';
import { twMerge } from 'tailwind-merge';

/** Joins Tailwind classes; a later class overrides an earlier one for the same property. */
export function mergeClasses(...classes: ClassValue[]): string {
  return twMerge(clsx(classes));
}
