import type { ComponentType } from 'react';

/** A phone keeps the list's own cell. */
export const ListCell: ComponentType | undefined = undefined;
