.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  min-height: 44px;
  padding: 0 18px;
  border: 0;
  border-radius: 14px;
  background: var(--input);
  color: var(--text);
  font: inherit;
  font-weight: 700;
  text-decoration: none;
  white-space: nowrap;
  cursor: pointer;
}
.button:hover {
  opacity: 0.85;
}
.button:active {
  scale: 0.96;
}
.button.primary {
  background: var(--accent);
  color: var(--on-accent);
}
.button.inverse {
  background: var(--text);
  color: var(--background);
}
.button.danger {
  margin-left: auto;
  background: var(--error-subtle);
  color: var(--error);
}
.button.plain {
  background: none;
  color: var(--accent);
}

.actions {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}
.actions.sticky {
  position: sticky;
  bottom: 0;
  margin: 0 -24px -24px;
  padding: 16px 24px;
  border-top: 1px solid var(--border);
  border-radius: 0 0 20px 20px;
  background: var(--card);
}
.actions.spread {
  justify-content: space-between;
}

.field {
  display: flex;
  flex-direction: column;
  gap: 6px;
}
.field label {
  font-weight: 700;
}
.field-row {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(260px, 100%), 1fr));
  gap: 16px;
}
.field-error {
  color: var(--error);
  font-size: 12px;
  font-weight: 700;
  line-height: 16px;
}

input,
select,
textarea {
  width: 100%;
  height: 46px;
  padding: 11px 14px;
  border: 1px solid var(--outline);
  border-radius: 14px;
  background: var(--card);
  color: inherit;
  font: inherit;
}
textarea {
  height: auto;
  resize: vertical;
}
textarea[name='body'] {
  line-height: 24px;
}
input[aria-invalid],
textarea[aria-invalid] {
  border-color: var(--error);
  box-shadow: 0 0 0 1px var(--error);
}
input[type='file'] {
  padding: 5px;
  border-style: dashed;
  color: var(--text-secondary);
}
input::file-selector-button {
  height: 34px;
  margin-right: 10px;
  padding: 0 12px;
  border: 0;
  border-radius: 10px;
  background: var(--input);
  color: var(--text);
  font: inherit;
  font-weight: 700;
  cursor: pointer;
}

.checkbox {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: 44px;
}
.checkbox input {
  width: 18px;
  height: 18px;
  accent-color: var(--accent);
}
.search {
  display: flex;
  gap: 8px;
}

.schedule {
  display: flex;
  flex-wrap: wrap;
  align-items: start;
  gap: 0 8px;
  padding-top: 16px;
  border-top: 1px solid var(--border);
}
.schedule .button {
  margin-top: 27px;
}
