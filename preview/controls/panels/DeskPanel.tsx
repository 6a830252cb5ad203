import { useState } from 'react';
import type { CaseList } from '../../../contract/cases';
import { Panel } from '../fields';
import { useDesk } from '../useDesk';
import { DeskCase, STATUSES } from './DeskCase';

export function DeskPanel() {
  const cases = useDesk<CaseList>('').answer?.cases;
  const [chosen, setChosen] = useState<string>();
  const shown = chosen ?? cases?.[0]?.caseNumber;
  return (
    <>
      <Panel title="Support desk">
        {cases?.length === 0 && (
          <p className="note">
            No cases yet. Sign in with a contract letter and open a case under
            Support. It arrives here, with its analysis.
          </p>
        )}
        {cases?.map(({ caseNumber, topic, status }) => (
          <button
            key={caseNumber}
            className="case-row"
            aria-pressed={caseNumber === shown}
            onClick={() => setChosen(caseNumber)}
          >
            <code>{caseNumber}</code>
            <b>{topic}</b>
            {STATUSES[status]}
          </button>
        ))}
      </Panel>
      {shown && (
        <DeskCase
          key={shown}
          caseNumber={shown}
          onUse={() => setChosen(shown)}
        />
      )}
    </>
  );
}
