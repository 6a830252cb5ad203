import { type FormEvent, useState } from 'react';
import type { AnalysisRun } from '../../../contract/analysis';
import type {
  CaseStatus,
  MessagePage,
  SupportCase,
} from '../../../contract/cases';
import { Choice, Fact, Panel } from '../fields';
import { callDesk, useDesk } from '../useDesk';

export const STATUSES: Record<CaseStatus, string> = {
  open: 'Open',
  in_progress: 'In progress',
  waiting_customer: 'Waiting for the customer',
  closed: 'Closed',
};

interface FullCase extends SupportCase {
  customerNumber: string;
  analysis: AnalysisRun | null;
}

function Analysis({ run }: { run: AnalysisRun }) {
  return (
    <>
      <Fact
        label="Analysis"
        value={`${run.overall}: ${run.cause ?? 'no problem'}`}
      />
      <Fact label="Router" value={run.facts.routerModel ?? 'Not found'} />
      <table className="checks" aria-label="Checks">
        <tbody>
          {run.checks.map(({ code, result, detail }) => (
            <tr key={code} className={result}>
              <th scope="row">{code}</th>
              <td>{result}</td>
              <td>{detail}</td>
            </tr>
          ))}
        </tbody>
      </table>
    </>
  );
}

interface Props {
  caseNumber: string;
  /** Keeps a newer case from replacing this one while a reply is typed. */
  onUse(): void;
}

export function DeskCase({ caseNumber, onUse }: Props) {
  const details = useDesk<FullCase>(`/${caseNumber}`);
  const thread = useDesk<MessagePage>(`/${caseNumber}/messages`);
  const [draft, setDraft] = useState({ id: crypto.randomUUID(), body: '' });
  const [trouble, setTrouble] = useState<string>();
  const shown = details.answer;
  if (!shown) {
    return null;
  }

  async function write(path: string, method: string, body: object) {
    try {
      await callDesk(`/${caseNumber}/${path}`, method, body);
      setTrouble(undefined);
      details.refresh();
      thread.refresh();
      return true;
    } catch (error) {
      setTrouble((error as Error).message);
      return false;
    }
  }

  async function reply(event: FormEvent) {
    event.preventDefault();
    if (await write('messages', 'POST', draft)) {
      setDraft({ id: crypto.randomUUID(), body: '' });
    }
  }

  const { analysis, attachment, callbackPhone } = shown;
  return (
    <Panel title={`Case ${caseNumber}`}>
      <Choice
        label="Status"
        value={shown.status}
        options={STATUSES}
        onChange={status => write('status', 'PUT', { status })}
      />
      <Fact label="Customer" value={shown.customerNumber} />
      {callbackPhone && <Fact label="Call back" value={callbackPhone} />}
      {attachment?.phoneModel && (
        <Fact label="Phone" value={attachment.phoneModel} />
      )}
      {attachment?.answers.map((text, at) => (
        <Fact key={at} label="Answered" value={text} />
      ))}
      {attachment?.fixesTried.map((text, at) => (
        <Fact key={at} label="Tried" value={text} />
      ))}
      {analysis ? (
        <Analysis run={analysis} />
      ) : (
        <Fact label="Analysis" value="None attached" />
      )}
      <ol className="thread" aria-label="Messages">
        <li>
          <b>Customer</b>
          {shown.description}
        </li>
        {thread.answer?.messages.map(({ seq, from, body }) => (
          <li key={seq} className={from}>
            <b>{from === 'agent' ? 'Support' : 'Customer'}</b>
            {body}
          </li>
        ))}
      </ol>
      <form className="reply" onSubmit={reply} onFocus={onUse}>
        <input
          aria-label="Reply as support"
          placeholder="Reply as support"
          value={draft.body}
          onChange={event => setDraft({ ...draft, body: event.target.value })}
        />
        <button className="primary">Send reply</button>
      </form>
      {trouble && (
        <p className="trouble" role="alert">
          {trouble}
        </p>
      )}
    </Panel>
  );
}
