import { NavigationContext } from '@react-navigation/native';
import { AccessibilityInfo } from 'react-native';
import { act, create } from 'react-test-renderer';
import { Field } from './Field';
import { Notice } from './Notice';
import { ProgressRow } from './ProgressRow';

const announce = jest.mocked(
  AccessibilityInfo.announceForAccessibilityWithOptions,
);
const spoken = () => announce.mock.calls.map(([text]) => text);

let tree;
const show = element => act(async () => tree.update(element));

beforeEach(async () => {
  announce.mockClear();
  await act(async () => {
    tree = create(<></>);
  });
});

test('a field’s error is spoken with its label, and a countdown only once', async () => {
  await show(<Field label="Password" hint="On the label" />);
  await show(<Field label="Password" error="Wait 30 seconds." />);
  await show(<Field label="Password" error="Wait 29 seconds." />);
  expect(spoken()).toEqual(['Password: Wait 30 seconds.']);
});

test('a check is spoken when its result arrives', async () => {
  const checks = state => (
    <>
      <ProgressRow title="WiFi" state="passed" />
      <ProgressRow title="Line" state={state} />
    </>
  );
  await show(checks('waiting'));
  await show(checks('running'));
  await show(checks('failed'));
  expect(spoken()).toEqual(['Line: failed']);
});

test('a failure is spoken once its screen is in front, and a hint never', async () => {
  const onFocus = new Set<() => void>();
  const background = {
    isFocused: () => false,
    addListener(_type, listener) {
      onFocus.add(listener);
      return () => onFocus.delete(listener);
    },
  };
  const focus = () => onFocus.forEach(listener => listener());
  await show(
    <>
      <Notice tone="fault" title="Not saved" text="Try again." />
      <Notice text="Stay near the router." />
      <NavigationContext value={background as never}>
        <Notice tone="fault" text="Another tab failed." />
      </NavigationContext>
    </>,
  );
  expect(spoken()).toEqual(['Not saved. Try again.']);
  focus();
  focus();
  expect(spoken()).toEqual(['Not saved. Try again.', 'Another tab failed.']);
});
