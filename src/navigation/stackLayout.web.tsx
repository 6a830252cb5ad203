import type { NativeStackNavigatorProps } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { usePalette } from '../theme';

/**
 * The library's stand-in for the native stack prepares headers that we never
 * show, and throws away the layout of every screen that it covers.
 */
export const stackLayout: NativeStackNavigatorProps['layout'] = ({
  state,
  descriptors,
}) => (
  <>
    {state.routes.map(({ key }, index) => (
      <Scene key={key} covered={index !== state.index}>
        {descriptors[key]?.render()}
      </Scene>
    ))}
  </>
);

/** Styled in preview/phone/phone.css. */
function Scene(props: { covered: boolean; children: ReactNode }) {
  const backgroundColor = usePalette().page;
  return (
    <div
      className="scene"
      aria-hidden={props.covered}
      style={{ backgroundColor }}
    >
      {props.children}
    </div>
  );
}
