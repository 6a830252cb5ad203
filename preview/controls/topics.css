.topics {
  display: flex;
  flex-wrap: wrap;
  gap: 4px;
  padding: 4px;
  border-radius: 12px;
  background: var(--line);

  button {
    flex: 1;
    padding: 7px 10px;
    border-color: transparent;
    border-radius: 8px;
    background: none;
  }
  button[aria-selected='true'] {
    background: var(--panel);
    color: var(--accent);
  }
}

.note {
  margin-top: 8px;
  color: var(--quiet);
}

/* Paper stays white in the dark. */
.letter {
  color-scheme: light;
  margin-top: 8px;
  padding: 20px 24px;
  border: 1px solid var(--line);
  background: #fffefb;
  color: var(--text);

  h3 {
    margin: 0;
    font-size: 17px;
  }
  p {
    margin: 2px 0 10px;
  }
}

.activation-code {
  display: grid;
  justify-items: center;
  margin-top: 12px;
  padding: 10px;
  border: 2px dashed var(--accent);

  code {
    font-size: 22px;
    font-weight: 700;
    user-select: all;
  }
}

.mail {
  padding: 8px 0;
  border-top: 1px solid var(--line);
  overflow-wrap: anywhere;

  summary {
    cursor: pointer;
  }
  p {
    margin-top: 8px;
    white-space: pre-line;
  }
  p::first-line {
    font-size: 17px;
    font-weight: 700;
  }
}

.accounts {
  width: 100%;
  margin-top: 10px;
  border-collapse: collapse;
  text-align: left;

  th {
    border-bottom: 1px solid var(--line);
    color: var(--quiet);
  }
  th,
  td {
    padding: 3px 0;
  }
}
