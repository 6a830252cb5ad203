import { type ReactNode, useId } from 'react';

export function Panel(props: {
  title: string;
  action?: ReactNode;
  children: ReactNode;
}) {
  return (
    <section className="panel" aria-label={props.title}>
      <header>
        <h2>{props.title}</h2>
        {props.action}
      </header>
      {props.children}
    </section>
  );
}

export function Tick(props: {
  label: string;
  on: boolean;
  onChange(on: boolean): void;
}) {
  return (
    <label className="tick">
      <input
        type="checkbox"
        checked={props.on}
        onChange={event => props.onChange(event.target.checked)}
      />
      {props.label}
    </label>
  );
}

export function Choice<Value extends string>(props: {
  label: string;
  value: string;
  options: Record<Value, string>;
  onChange(value: Value): void;
}) {
  const id = useId();
  return (
    <div className="row">
      <label htmlFor={id}>{props.label}</label>
      <select
        id={id}
        value={props.value}
        onChange={event => props.onChange(event.target.value as Value)}
      >
        {Object.entries<string>(props.options).map(([value, label]) => (
          <option key={value} value={value}>
            {label}
          </option>
        ))}
      </select>
    </div>
  );
}

export function Fact({ label, value }: { label: string; value: string }) {
  return (
    <div className="row">
      <span>{label}</span>
      <code>{value}</code>
    </div>
  );
}
