import { StyleSheet } from 'react-native';
import type { Tone } from '../theme';
import { IconCircle, type IconName } from './Icon';
import { Tappable } from './Tappable';

export interface RoundAction {
  icon: IconName;
  label: string;
  onPress(): void;
  tone?: Tone;
  disabled?: boolean;
}

export function RoundButton(props: RoundAction) {
  return (
    <Tappable
      aria-label={props.label}
      disabled={props.disabled}
      onPress={() => props.onPress()}
      style={styles.target}
    >
      <IconCircle name={props.icon} tone={props.tone} size={40} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  target: { alignItems: 'center', justifyContent: 'center' },
});
