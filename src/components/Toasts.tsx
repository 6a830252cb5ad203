import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { Card } from './Card';
import { Notice } from './Notice';

let toastsShown = 0;

export function showToast(text: string, tone: 'good' | 'fault' = 'good') {
  Toast.show({ type: tone, text1: text, props: { id: ++toastsShown } });
}

// The key has a repeated notice read out again.
const toast = (tone: 'good' | 'fault', id: number, text?: string) =>
  text ? (
    <Card key={id} compact style={styles.toast}>
      <Notice tone={tone} text={text} />
    </Card>
  ) : null;

const CONFIG: ToastConfig = {
  good: ({ text1, isVisible, props }) =>
    isVisible && toast('good', props.id, text1),
  fault: ({ text1, isVisible, props }) =>
    isVisible && toast('fault', props.id, text1),
};

export function Toasts() {
  const topOffset = useSafeAreaInsets().top + 64;
  return <Toast config={CONFIG} type="good" topOffset={topOffset} />;
}

const styles = StyleSheet.create({
  toast: { width: '90%', maxWidth: 440, padding: 0 },
});
