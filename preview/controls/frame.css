/* The screen stays 390 by 844; a short window shows it smaller. */
.phone-place {
  --scale: 1;
  flex: none;
  width: calc(410px * var(--scale));
  height: calc(898px * var(--scale));

  @media (width >= 820px) {
    position: sticky;
    top: 20px;
  }
  @media (height < 940px) {
    --scale: 0.92;
  }
  @media (height < 870px) {
    --scale: 0.82;
  }
  @media (height < 780px) {
    --scale: 0.72;
  }
}

.phone {
  position: relative;
  width: 410px;
  overflow: hidden;
  border: 10px solid light-dark(#1c1e22, #3a3e45);
  border-radius: 36px;
  background: light-dark(#ffffff, #1e1e1e);
  box-shadow: 0 12px 32px #0003;
  transform: scale(var(--scale));
  transform-origin: top left;

  iframe {
    display: block;
    width: 390px;
    height: 844px;
    border: 0;
  }
}

.status-bar {
  display: flex;
  justify-content: space-between;
  align-items: center;
  height: 34px;
  padding: 0 20px;
  font-size: 12px;
  font-weight: 600;
}

.system-sheet {
  position: absolute;
  inset: auto 12px 12px;
  display: grid;
  gap: 14px;
  padding: 20px;
  border-radius: 18px;
  background: var(--panel);
  box-shadow: 0 0 0 100vmax #0008;
  font-size: 16px;

  p {
    white-space: pre-line;
    overflow-wrap: anywhere;
  }

  button {
    padding: 11px;
  }
}
