import { useTranslation } from '../../i18n/useTranslation';
import { usePalette } from '../../theme';
import { Box, Cable, Label, Stroke } from './parts';

const LEFT_SOCKET = { x: 44, y: 72 };
const ROUTER_SOCKET = { x: 136, y: 72 };

function Socket(props: {
  x: number;
  name?: string;
  round?: boolean;
  marked?: boolean;
}) {
  const { x, name, round, marked } = props;
  return (
    <>
      {name && (
        <Label x={x} y={53} marked={marked}>
          {name}
        </Label>
      )}
      <Box
        x={x - 11}
        y={61}
        width={22}
        height={round ? 22 : 19}
        radius={round ? 11 : 3}
        marked={marked}
      />
    </>
  );
}

/** Socket names are printed on the router, so they are not translated. */
function RouterBack({ name, round }: { name: string; round?: boolean }) {
  const { t } = useTranslation();
  return (
    <>
      <Label x={188} y={22}>
        {t('help.drawingLabels.router')}
      </Label>
      <Box x={104} y={32} width={168} height={62} />
      <Socket x={ROUTER_SOCKET.x} name={name} round={round} marked />
      <Label x={219} y={53}>
        LAN
      </Label>
      {[191, 219, 247].map(x => (
        <Socket key={x} x={x} />
      ))}
    </>
  );
}

interface LineProps {
  source: 'wall' | 'modem';
  sourceSocket?: string;
  routerSocket: string;
  round?: boolean;
  thickness?: number;
}

function Connection({
  source,
  sourceSocket,
  routerSocket,
  round,
  thickness,
}: LineProps) {
  const { t } = useTranslation();
  return (
    <>
      <Label x={LEFT_SOCKET.x} y={22}>
        {t(`help.drawingLabels.${source}`)}
      </Label>
      <Box x={12} y={32} width={64} height={62} />
      <Socket x={LEFT_SOCKET.x} name={sourceSocket} round={round} marked />
      <RouterBack name={routerSocket} round={round} />
      <Cable from={LEFT_SOCKET} to={ROUTER_SOCKET} thickness={thickness} />
    </>
  );
}

export const DslSocket = () => <Connection source="wall" routerSocket="DSL" />;
export const CableSocket = () => (
  <Connection
    source="wall"
    sourceSocket="Data"
    routerSocket="Cable"
    round
    thickness={6}
  />
);
export const FibreSocket = () => (
  <Connection source="wall" routerSocket="Fibre" thickness={2} />
);
export const ModemSocket = () => (
  <Connection source="modem" sourceSocket="LAN" routerSocket="WAN" />
);

export function PhoneSocket() {
  const { t } = useTranslation();
  return (
    <>
      <Label x={LEFT_SOCKET.x} y={22}>
        {t('help.drawingLabels.phone')}
      </Label>
      <Box x={16} y={48} width={56} height={46} />
      <Stroke d="M16 44 Q16 35 44 35 Q72 35 72 44" width={8} />
      <Stroke
        width={4}
        d="M34 60h.1M44 60h.1M54 60h.1M34 69h.1M44 69h.1M54 69h.1M34 78h.1M44 78h.1M54 78h.1"
      />
      <RouterBack name="FON 1" />
      <Cable
        from={{ x: LEFT_SOCKET.x, y: 94 }}
        to={ROUTER_SOCKET}
        thickness={3}
      />
    </>
  );
}

export function PowerPlug() {
  const { t } = useTranslation();
  const { fill } = usePalette().primary;
  return (
    <>
      <Label x={44} y={22}>
        {t('help.drawingLabels.wall')}
      </Label>
      <Box x={12} y={32} width={64} height={64} />
      <Box x={23} y={43} width={42} height={42} radius={21} />
      <Stroke d="M44 56h.1M44 72h.1" width={6} />
      <Stroke d="M94 56h16M94 72h16" width={4} />
      <Box x={110} y={44} width={42} height={40} marked />
      <Stroke d="M96 106h50m-9 -8l9 8l-9 8" color={fill} width={3} />
      <Stroke d="M152 64C182 64 166 100 196 100" color={fill} width={3} />
      <Stroke d="M210 84v-26M258 84v-26" width={3} />
      <Box x={196} y={84} width={76} height={30} />
      <Stroke d="M216 99h.1M228 99h.1M240 99h.1M252 99h.1" width={5} />
    </>
  );
}
