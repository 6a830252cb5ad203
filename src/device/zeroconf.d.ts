declare module 'react-native-zeroconf' {
  export interface Service {
    addresses?: string[];
    port: number;
  }

  export default class Zeroconf {
    scan(type: string, protocol: string, domain: string): void;
    stop(): void;
    on(event: 'resolved', listener: (service: Service) => void): void;
    removeListener(
      event: 'resolved',
      listener: (service: Service) => void,
    ): void;
  }
}
