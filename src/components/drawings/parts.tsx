import { Platform } from 'react-native';
import { Path, Rect, Text } from 'react-native-svg';
import { usePalette } from '../../theme';

/** All drawings share this canvas. */
export const CANVAS = { width: 280, height: 140 };

// A browser sets SVG text in a serif face unless told otherwise.
const fontFamily = Platform.select({ web: 'system-ui, sans-serif' });

interface LabelProps {
  x: number;
  y: number;
  children: string;
  marked?: boolean;
  anchor?: 'start' | 'middle';
}

export function Label({
  x,
  y,
  children,
  marked,
  anchor = 'middle',
}: LabelProps) {
  const { primary, secondaryText } = usePalette();
  return (
    <Text
      x={x}
      y={y}
      textAnchor={anchor}
      fontFamily={fontFamily}
      fontSize={13}
      fontWeight={marked ? 'bold' : 'normal'}
      fill={marked ? primary.text : secondaryText}
    >
      {children}
    </Text>
  );
}

interface BoxProps {
  x: number;
  y: number;
  width: number;
  height: number;
  radius?: number;
  marked?: boolean;
}

export function Box({ radius = 8, marked, ...frame }: BoxProps) {
  const { card, outline, primary } = usePalette();
  return (
    <Rect
      {...frame}
      rx={radius}
      strokeWidth={2}
      fill={marked ? primary.tint : card}
      stroke={marked ? primary.fill : outline}
    />
  );
}

export function Stroke(props: { d: string; color?: string; width?: number }) {
  const { outline } = usePalette();
  return (
    <Path
      d={props.d}
      fill="none"
      stroke={props.color ?? outline}
      strokeWidth={props.width ?? 2}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

/** A cable that hangs between two plugs. */
export function Cable(props: { from: Point; to: Point; thickness?: number }) {
  const { from, to, thickness = 4 } = props;
  const { primary } = usePalette();
  const low = CANVAS.height + 4;
  return (
    <>
      <Stroke
        color={primary.fill}
        width={thickness}
        d={`M${from.x} ${from.y} C${from.x} ${low} ${to.x} ${low} ${to.x} ${to.y}`}
      />
      {[from, to].map(({ x, y }) => (
        <Rect
          key={x}
          x={x - 5}
          y={y - 4}
          width={10}
          height={20}
          rx={3}
          fill={primary.fill}
        />
      ))}
    </>
  );
}

interface Point {
  x: number;
  y: number;
}
