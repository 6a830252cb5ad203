import type { RouterKind, RouterState } from './state';

const models: Record<RouterKind, string> = {
  dsl: 'Example Box DSL',
  cable: 'Example Box Cable',
  fibre: 'Example Box Fibre',
  modem: 'Example Box DSL',
  igd_only: 'Sample Gateway 200',
};

export function identity({ kind, oldFirmware, serial }: RouterState) {
  return {
    maker: kind === 'igd_only' ? 'Sample Devices' : 'Example Networks',
    model: models[kind],
    firmware: oldFirmware ? '100.07.29' : '100.08.02',
    mac: serial.replace(/(..)(?=.)/g, '$1:'),
  };
}
