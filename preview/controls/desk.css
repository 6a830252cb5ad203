button.case-row {
  display: flex;
  gap: 12px;
  width: 100%;
  margin-top: 4px;
  padding: 8px 10px;
  font-weight: 400;
  text-align: left;

  b {
    flex: 1;
    white-space: normal;
    overflow-wrap: anywhere;
  }
  &[aria-pressed='true'] {
    border-color: var(--accent);
    box-shadow: inset 4px 0 var(--accent);
  }
}

.checks {
  width: 100%;
  margin-top: 4px;
  border-collapse: collapse;
  text-align: left;

  th,
  td {
    padding: 4px 10px 4px 0;
    border-top: 1px solid var(--line);
    vertical-align: top;
  }
  .fail {
    color: var(--fault);
  }
  .skipped {
    color: var(--quiet);
  }
}

.thread {
  display: grid;
  gap: 6px;
  margin: 12px 0;
  padding: 0;

  li {
    display: grid;
    justify-self: start;
    max-width: 85%;
    padding: 7px 12px;
    border-radius: 10px;
    background: var(--page);
    white-space: pre-line;
    overflow-wrap: anywhere;
  }
  .agent {
    justify-self: end;
    background: var(--accent);
    color: var(--panel);
  }
}

.reply {
  display: flex;
  gap: 6px;

  input {
    flex: 1;
    min-width: 0;
    padding: 7px 10px;
    border: 1px solid var(--quiet);
    border-radius: 7px;
    background: var(--panel);
    font: inherit;
  }
  + .trouble {
    margin-top: 8px;
  }
}
