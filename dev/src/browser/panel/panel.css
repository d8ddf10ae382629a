fieldset {
  display: grid;
  gap: 6px;
  min-width: 0;
  margin: 0 0 10px;
  padding: 10px 14px 14px;
  border: 0;
  border-radius: 10px;
  background: var(--surface);
  break-inside: avoid;
}
legend {
  /* A floated legend is laid out as an ordinary child, not on the border. */
  float: left;
  padding: 0;
  font-size: 16px;
  font-weight: 600;
}
label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  min-height: 24px;
}
p,
ol {
  margin: 0;
  color: var(--text-muted);
}
fieldset p {
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}
ol {
  display: grid;
  gap: 4px;
  padding-left: 18px;
}
strong {
  color: var(--text);
}

button,
select,
::file-selector-button {
  min-height: 30px;
  padding: 0 10px;
  border: 0;
  border-radius: 6px;
  background: var(--control);
  color: var(--text);
  font: inherit;
  cursor: pointer;
}
button:hover,
::file-selector-button:hover {
  filter: brightness(1.15);
}
button.primary {
  min-height: 38px;
  background: var(--accent);
  color: var(--background);
  font-weight: 600;
}
.button-row {
  display: flex;
  gap: 6px;
}
.button-row button {
  flex: auto;
}

input {
  min-width: 0;
  font: inherit;
}
input[type='number'],
input[type='url'],
label select {
  box-sizing: border-box;
  width: 120px;
}
input[type='number'],
input[type='url'] {
  height: 28px;
  padding: 0 8px;
  border: 1px solid var(--outline);
  border-radius: 6px;
  background: var(--background);
}
input[role='switch'] {
  flex: none;
  width: 34px;
  height: 20px;
  margin: 0;
  border-radius: 10px;
  background: radial-gradient(circle, var(--background) 7px, transparent 8px) left / 20px no-repeat
    var(--outline);
  appearance: none;
  cursor: pointer;
  transition: background 0.15s;
}
input[role='switch']:checked {
  background-color: var(--accent);
  background-position: right;
}
