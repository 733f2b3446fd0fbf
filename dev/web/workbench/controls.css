.panel label {
  display: flex;
  min-height: 32px;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  color: var(--text2);
}

.panel :where(button, select, input) {
  box-sizing: border-box;
  border: 1px solid var(--glassBorder);
  border-radius: 16px;
  background: var(--raised);
  color: var(--text);
  font: inherit;
}

.panel :where(button, select, input[type='text']) {
  min-height: 32px;
  padding: 0 12px;
}

.panel :where(select, input[type='text']) {
  width: 180px;
}

.panel :where(button, select, [role='switch']):hover {
  border-color: var(--accent);
  cursor: pointer;
}

.panel button:active {
  scale: 0.97;
}

.panel [role='switch'] {
  flex: none;
  width: 42px;
  height: 24px;
  margin: 0;
  padding: 2px;
  appearance: none;
}

.panel [role='switch']::before {
  content: '';
  display: block;
  width: 18px;
  height: 18px;
  border-radius: 50%;
  background: var(--white);
  transition: translate 120ms;
}

.panel [role='switch']:checked {
  background: linear-gradient(to right, var(--from), var(--to));
}

.panel [role='switch']:checked::before {
  translate: 18px;
}
