import type { BrandColors } from '../config/types';

export type Tone = 'primary' | 'good' | 'warning' | 'fault' | 'neutral';

export interface ToneColors {
  fill: string;
  /** At least 4.5:1 on the page, on cards and on `tint`. */
  text: string;
  tint: string;
}

export interface Palette extends Record<Tone, ToneColors> {
  dark: boolean;
  page: string;
  bar: string;
  card: string;
  text: string;
  secondaryText: string;
  onPrimary: string;
  border: string;
  /** Outlines of fields and switches, which need 3:1. */
  outline: string;
}

const BASE = {
  light: {
    dark: false,
    page: '#f8f9fa',
    bar: '#ffffff',
    card: '#ffffff',
    text: '#333333',
    secondaryText: '#666666',
    border: '#e1e5e9',
    outline: '#8a9096',
    good: { fill: '#28a745', text: '#176b2c', tint: '#e6f6ea' },
    warning: { fill: '#ffc107', text: '#7a5600', tint: '#fff6d9' },
    fault: { fill: '#dc3545', text: '#b3212f', tint: '#fdebed' },
    neutral: { fill: '#8a9096', text: '#5c6166', tint: '#eef0f2' },
  },
  dark: {
    dark: true,
    page: '#121212',
    bar: '#1e1e1e',
    card: '#2d2d2d',
    text: '#ffffff',
    secondaryText: '#b0b0b0',
    border: '#404040',
    outline: '#858585',
    good: { fill: '#4caf50', text: '#81d185', tint: '#1a3a1d' },
    warning: { fill: '#ff9800', text: '#ffbd5c', tint: '#45300d' },
    fault: { fill: '#f44336', text: '#ff9a92', tint: '#4a1f1c' },
    neutral: { fill: '#858585', text: '#c2c2c2', tint: '#3a3a3a' },
  },
};

export const buildPalette = (
  scheme: 'light' | 'dark',
  brand: BrandColors,
): Palette => ({
  ...BASE[scheme],
  onPrimary: brand.onPrimary,
  primary: { fill: brand.primary, text: brand.primaryText, tint: brand.tint },
});
