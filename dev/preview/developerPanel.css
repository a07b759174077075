.developer-panel,
.developer-panel label {
  display: grid;
  gap: 4px;
}

.developer-panel {
  align-self: flex-start;
  width: 280px;
  margin: 24px;
  padding: 20px;
  gap: 16px;
  border-radius: 16px;
  font:
    13px/1.4 system-ui,
    sans-serif;
  color: #111827;
  background: #fff;
}

.developer-panel h2 {
  margin: 0;
}

.developer-panel :is(input, select, button) {
  min-width: 0;
  padding: 6px;
  font: inherit;
}

.developer-panel button {
  margin-top: 4px;
}
