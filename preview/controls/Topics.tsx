import { useState } from 'react';
import { DeskPanel } from './panels/DeskPanel';
import { FaultsPanel } from './panels/FaultsPanel';
import { LabelPanel } from './panels/LabelPanel';
import { LetterPanel } from './panels/LetterPanel';
import { MailPanel } from './panels/MailPanel';
import { TelephonyPanel } from './panels/TelephonyPanel';
import type { HomeControls } from './useHome';

const TOPICS = [
  'Faults',
  'Letter and mail',
  'Label and landline',
  'Support desk',
] as const;

export function Topics({
  onResetData,
  ...controls
}: HomeControls & { onResetData(): void }) {
  const { home, change } = controls;
  const [topic, setTopic] = useState<(typeof TOPICS)[number]>('Faults');
  const [customerNumber, setCustomerNumber] = useState<string>();
  const letter =
    home.letters.find(each => each.customerNumber === customerNumber) ??
    home.letters[0]!;

  // The customer in the phone is waiting for the code, so it comes to the front.
  const newestMail = home.mails[0]?.text;
  const [seenMail, setSeenMail] = useState(newestMail);
  if (newestMail !== seenMail) {
    setSeenMail(newestMail);
    setTopic('Letter and mail');
  }

  function startOver() {
    change({ telephony: { slots: 'empty' } });
    onResetData();
  }

  return (
    <div className="stack">
      <div className="topics" role="tablist">
        {TOPICS.map(name => (
          <button
            key={name}
            role="tab"
            aria-selected={name === topic}
            onClick={() => setTopic(name)}
          >
            {name}
          </button>
        ))}
      </div>
      <div className="stack" role="tabpanel" aria-label={topic}>
        {topic === 'Faults' && <FaultsPanel {...controls} />}
        {topic === 'Letter and mail' && (
          <>
            <LetterPanel
              letters={home.letters}
              letter={letter}
              onChoose={setCustomerNumber}
              onStartOver={startOver}
            />
            <MailPanel {...controls} />
          </>
        )}
        {topic === 'Label and landline' && (
          <>
            <LabelPanel {...controls} />
            <TelephonyPanel {...controls} letterNumber={letter.numbers[0]} />
          </>
        )}
        {topic === 'Support desk' && <DeskPanel />}
      </div>
    </div>
  );
}
