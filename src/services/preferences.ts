import { string } from 'yup';
import type { Storage } from './storage/storage';

export const THEME_CHOICES = ['system', 'light', 'dark'] as const;
export type ThemeChoice = (typeof THEME_CHOICES)[number];

export const openThemeChoice = (storage: Storage) =>
  storage.open<ThemeChoice>({
    key: 'theme',
    schema: string().oneOf(THEME_CHOICES).required(),
    initial: 'system',
  });
