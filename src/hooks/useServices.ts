import { createContext, useContext } from 'react';
import type { Services } from '../services';

export const ServicesContext = createContext<Services | null>(null);

export function useServices() {
  const services = useContext(ServicesContext);
  if (!services) {
    throw new Error('Screens need ServicesContext above them.');
  }
  return services;
}
