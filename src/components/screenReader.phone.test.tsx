import { NavigationContext } from '@react-navigation/native';
import { I18nextProvider } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { act, create } from 'react-test-renderer';
import { i18n } from '../i18n';
import { Field } from './Field';
import { Notice } from './Notice';
import { ProgressRow } from './ProgressRow';

const announce = jest.mocked(
  AccessibilityInfo.announceForAccessibilityWithOptions,
);
const spoken = () => announce.mock.calls.map(([text]) => text);

let tree;
const show = element =>
  act(async () =>
    tree.update(<I18nextProvider i18n={i18n}>{element}</I18nextProvider>),
  );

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

test('a failure is spoken, but not a hint or a screen in the background', async () => {
  await show(
    <>
      <Notice tone="fault" title="Not saved" text="Try again." />
      <Notice text="Stay near the router." />
      <NavigationContext value={{ isFocused: () => false } as never}>
        <Notice tone="fault" text="Another tab failed." />
      </NavigationContext>
    </>,
  );
  expect(spoken()).toEqual(['Not saved. Try again.']);
});
