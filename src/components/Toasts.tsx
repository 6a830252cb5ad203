import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { Card } from './Card';
import { Notice } from './Notice';

export function showToast(text: string, tone: 'good' | 'fault' = 'good') {
  Toast.show({ type: tone, text1: text });
  AccessibilityInfo.announceForAccessibility(text);
}

const toast = (tone: 'good' | 'fault', text?: string) =>
  text ? (
    <Card compact style={styles.toast}>
      <Notice tone={tone} text={text} />
    </Card>
  ) : null;

const CONFIG: ToastConfig = {
  good: ({ text1, isVisible }) => isVisible && toast('good', text1),
  fault: ({ text1, isVisible }) => isVisible && toast('fault', text1),
};

export function Toasts() {
  const topOffset = useSafeAreaInsets().top + 64;
  return <Toast config={CONFIG} type="good" topOffset={topOffset} />;
}

const styles = StyleSheet.create({
  toast: { width: '90%', maxWidth: 440, padding: 0 },
});
