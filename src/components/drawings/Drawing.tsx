import type { ComponentType } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import type { DrawingName } from '../../../contract/help/schema';
import { useTranslation } from '../../i18n/useTranslation';
import { usePalette } from '../../theme';
import { ContractLetter } from './ContractLetter';
import { ModemLights, RouterLights } from './Lights';
import { CANVAS } from './parts';
import { RouterButton } from './RouterButton';
import { RouterLabel } from './RouterLabel';
import { RouterPlace } from './RouterPlace';
import {
  CableSocket,
  DslSocket,
  FibreSocket,
  ModemSocket,
  PhoneSocket,
  PowerPlug,
} from './Sockets';

const DRAWINGS: Record<DrawingName, ComponentType> = {
  dsl_socket: DslSocket,
  cable_socket: CableSocket,
  fibre_socket: FibreSocket,
  modem_socket: ModemSocket,
  router_lights: RouterLights,
  modem_lights: ModemLights,
  router_label: RouterLabel,
  power_plug: PowerPlug,
  phone_socket: PhoneSocket,
  router_place: RouterPlace,
  router_button: RouterButton,
  contract_letter: ContractLetter,
};

export function Drawing({ name }: { name: DrawingName }) {
  const { t } = useTranslation();
  const backgroundColor = usePalette().page;
  const Shapes = DRAWINGS[name];
  return (
    <View
      accessible
      role="img"
      aria-label={t(`help.drawings.${name}`)}
      style={[styles.frame, { backgroundColor }]}
    >
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${CANVAS.width} ${CANVAS.height}`}
      >
        <Shapes />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    maxWidth: 400,
    alignSelf: 'center',
    aspectRatio: CANVAS.width / CANVAS.height,
    borderRadius: 12,
  },
});
