import { provider } from '../../../src/config/provider';
import type { Letter } from '../../views';
import { Choice, Fact, Panel } from '../fields';

interface Props {
  letters: Letter[];
  letter: Letter;
  onChoose(customerNumber: string): void;
  onStartOver(): void;
}

export function LetterPanel({ letters, letter, onChoose, onStartOver }: Props) {
  return (
    <Panel
      title="Contract letter"
      action={<button onClick={onStartOver}>Start over</button>}
    >
      <Choice
        label="Demo customer"
        value={letter.customerNumber}
        options={Object.fromEntries(
          letters.map(each => [each.customerNumber, each.outcome]),
        )}
        onChange={onChoose}
      />
      <article className="letter">
        <h3>Welcome to {provider.name}</h3>
        <p>Keep this letter. You need it to set up your connection.</p>
        <Fact label="Customer number" value={letter.customerNumber} />
        <Fact label="E-mail address" value={letter.email} />
        <Fact label="Landline" value={letter.numbers.join(', ') || 'None'} />
        <div className="activation-code">
          <span>Activation code</span>
          <code>{letter.activationCode.match(/.{4}/g)?.join('-')}</code>
        </div>
      </article>
      <p className="note">
        “Start over” empties the phone and the router’s phone accounts, for the
        next customer.
      </p>
    </Panel>
  );
}
