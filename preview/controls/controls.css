@import './desk.css';
@import './frame.css';
@import './topics.css';

:root {
  color-scheme: light dark;
  --page: light-dark(#eceff3, #0c0d0f);
  --panel: light-dark(#ffffff, #1b1d21);
  --text: light-dark(#23272d, #eceef1);
  --quiet: light-dark(#5b636e, #a3aab4);
  --line: light-dark(#d9dee5, #363a41);
  --accent: light-dark(#1660c4, #7ab8ff);
  --fault: light-dark(#b3261e, #ff9c94);
  --fault-tint: light-dark(#fdecea, #42201e);
}

* {
  box-sizing: border-box;
}

body {
  margin: 0;
  background: var(--page);
  color: var(--text);
  font:
    13px/1.4 system-ui,
    sans-serif;
}

h1,
h2,
p {
  margin: 0;
}

main {
  display: flex;
  align-items: flex-start;
  gap: 28px;
  max-width: 1500px;
  margin: auto;
  padding: 20px 28px;
}

.controls {
  flex: 1;
  display: grid;
  grid-template-columns: minmax(0, 1fr) 320px;
  align-items: start;
  gap: 14px;
}

.stack {
  display: grid;
  gap: 14px;
}

.intro,
.trouble {
  grid-column: 1 / -1;
}

.intro {
  display: flex;
  justify-content: space-between;
  align-items: flex-start;
  gap: 16px;

  h1 {
    font-size: 22px;
  }
  p {
    margin-top: 4px;
    color: var(--quiet);
    font-size: 14px;
  }
}

.badge {
  margin-left: 6px;
  padding: 3px 10px;
  border-radius: 99px;
  background: #ffd54f;
  color: #3d2f00;
  font-size: 12px;
  vertical-align: 3px;
  white-space: nowrap;
}

.trouble {
  padding: 10px 14px;
  border-radius: 8px;
  background: var(--fault-tint);
  color: var(--fault);
}

.panel {
  padding: 14px 16px;
  border: 1px solid var(--line);
  border-radius: 12px;
  background: var(--panel);

  h2 {
    font-size: 15px;
  }
  header {
    display: flex;
    justify-content: space-between;
    align-items: center;
    margin-bottom: 8px;
  }
  footer {
    display: flex;
    flex-wrap: wrap;
    gap: 6px;
    margin-top: 8px;
    padding-top: 10px;
    border-top: 1px solid var(--line);
  }
  footer button {
    flex: 1;
  }
}

.row {
  display: flex;
  justify-content: space-between;
  align-items: center;
  gap: 12px;
  min-height: 30px;

  > :first-child:not(.tick) {
    color: var(--quiet);
  }
  input[type='range'] {
    width: 150px;
    margin: 0;
  }
  select {
    min-width: 150px;
  }
  code {
    font-size: 12.5px;
    overflow-wrap: anywhere;
    user-select: all;
  }
}

.tick {
  display: flex;
  align-items: center;
  gap: 8px;
  margin: 0 -6px;
  padding: 3px 6px;
  border-radius: 6px;
  cursor: pointer;

  &:hover {
    background: var(--page);
  }
  input {
    flex: none;
    margin: 0;
  }
}

input {
  accent-color: var(--accent);
}

button,
select {
  padding: 5px 10px;
  border: 1px solid var(--line);
  border-radius: 7px;
  background: var(--panel);
  color: inherit;
  font: inherit;
  white-space: nowrap;
  cursor: pointer;
}

select {
  padding: 3px 6px;
}

button {
  font-weight: 600;

  &:enabled:hover {
    border-color: var(--accent);
  }
  &:active,
  &:disabled {
    opacity: 0.55;
  }
  &.primary {
    border-color: var(--accent);
    background: var(--accent);
    color: var(--panel);
  }
}

.fault-groups {
  columns: 215px;
  column-gap: 24px;

  fieldset {
    margin: 0 0 12px;
    padding: 0;
    border: 0;
    break-inside: avoid;
  }
  legend {
    padding: 0 0 3px;
    color: var(--quiet);
    font-size: 11px;
    font-weight: 700;
    letter-spacing: 0.06em;
    text-transform: uppercase;
  }
  input {
    accent-color: var(--fault);
  }
  .tick:has(:checked) {
    background: var(--fault-tint);
    color: var(--fault);
  }
  fieldset:first-child .tick:first-of-type {
    font-weight: 700;
  }
}

.lights {
  display: flex;
  justify-content: space-around;
  margin: 0 0 8px;
  padding: 14px 8px 10px;
  border-radius: 10px;
  background: #2a2e35;
  color: #d5d9df;
  font-size: 11px;
  list-style: none;

  li::before {
    content: '';
    display: block;
    width: 11px;
    height: 11px;
    margin: 0 auto 6px;
    border-radius: 50%;
    box-shadow: inset 0 0 0 1.5px #79808b;
  }
  li:not(.off)::before {
    background: #5be37d;
    box-shadow: 0 0 8px #5be37d;
  }
  li.blinking::before {
    animation: blink 1s steps(2, jump-none) infinite;
  }
}

@keyframes blink {
  to {
    opacity: 0.15;
  }
}

@media (width < 1180px) {
  .controls {
    grid-template-columns: minmax(0, 1fr);
  }
}

@media (width < 820px) {
  main {
    flex-direction: column;
    align-items: center;
    padding: 16px 8px;
  }
}
