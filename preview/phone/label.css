.camera-view {
  flex: 1;
  display: grid;
  place-items: center;
  background: #3a3d42;
}

.printed-label {
  display: flex;
  justify-content: space-between;
  align-items: center;
  gap: 4px;
  padding: 10px;
  border: 1px solid #c9ced4;
  border-radius: 6px;
  background: #fff;
  color: #222;
  font:
    11px/1.3 system-ui,
    sans-serif;

  dl,
  dd {
    margin: 0;
  }
  dt {
    margin-top: 4px;
    color: #555;
  }
  dd {
    font-family: ui-monospace, monospace;
  }
}
