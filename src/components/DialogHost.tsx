import {
  createContext,
  type ReactNode,
  useCallback,
  useContext,
  useRef,
  useState,
} from 'react';
import {
  AccessibilityInfo,
  KeyboardAvoidingView,
  Modal,
  Platform,
  ScrollView,
  StyleSheet,
  type Text,
} from 'react-native';
import { AppText } from './AppText';
import { Card } from './Card';

/** Resolves with the value given to `close`, or undefined when dismissed. */
type ShowDialog = <Result>(
  title: string,
  render: (close: (result?: Result) => void) => ReactNode,
) => Promise<Result | undefined>;

interface OpenDialog {
  id: number;
  title: string;
  content: ReactNode;
  dismiss(): void;
}

const DialogContext = createContext<ShowDialog>(() => {
  throw new Error('Dialogs need a DialogHost above them.');
});
export const useDialog = () => useContext(DialogContext);

let dialogsShown = 0;

/** One modal for all dialogs, since iOS cannot present two at a time. */
export function DialogHost({ children }: { children: ReactNode }) {
  const [queue, setQueue] = useState<OpenDialog[]>([]);
  const show = useCallback<ShowDialog>(
    (title, render) =>
      new Promise(resolve => {
        const id = ++dialogsShown;
        const close: Parameters<typeof render>[0] = result => {
          setQueue(open => open.filter(dialog => dialog.id !== id));
          resolve(result);
        };
        const content = render(close);
        setQueue(open => [
          ...open,
          { id, title, content, dismiss: () => close() },
        ]);
      }),
    [],
  );
  const [current] = queue;
  return (
    <DialogContext value={show}>
      {children}
      {current && (
        <Modal
          transparent
          statusBarTranslucent
          navigationBarTranslucent
          aria-label={current.title}
          onRequestClose={current.dismiss}
        >
          <KeyboardAvoidingView
            behavior="padding"
            onAccessibilityEscape={current.dismiss}
            style={styles.backdrop}
          >
            <ScrollView
              contentContainerStyle={styles.middle}
              keyboardShouldPersistTaps="handled"
            >
              <Card key={current.id} style={styles.card}>
                <DialogTitle title={current.title} />
                {current.content}
              </Card>
            </ScrollView>
          </KeyboardAvoidingView>
        </Modal>
      )}
    </DialogContext>
  );
}

/** Takes the screen reader's focus, also when one dialog follows another. */
function DialogTitle({ title }: { title: string }) {
  const text = useRef<Text>(null);
  const takeFocus = () => {
    // In a browser, the focus would leave the dialog's field.
    if (text.current && Platform.OS !== 'web') {
      AccessibilityInfo.sendAccessibilityEvent(text.current, 'focus');
    }
  };
  return (
    <AppText ref={text} accessible size="title" onLayout={takeFocus}>
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: 'rgba(0, 0, 0, 0.55)' },
  middle: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: 20,
    paddingVertical: 60,
  },
  card: { width: '100%', maxWidth: 440, alignSelf: 'center' },
});
