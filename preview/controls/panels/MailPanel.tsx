import { Panel } from '../fields';
import type { HomeControls } from '../useHome';

export function MailPanel({ home: { mails } }: HomeControls) {
  return (
    <Panel title="Mail">
      {mails.length === 0 && (
        <p className="note">
          Nothing yet. Enter the letter’s e-mail address in the app, and the
          code arrives here. No mail leaves this computer.
        </p>
      )}
      {mails.map(({ to, subject, text }, age) => (
        <details key={to + text} className="mail" open={age === 0}>
          <summary>
            <b>{subject}</b> to {to}
          </summary>
          <p>{text.trim()}</p>
        </details>
      ))}
    </Panel>
  );
}
