@import '@mantine/core/styles/Input.css';
@import './roboto.css';
@import './theme.css';

.notice {
  --mantine-h1-font-size: 2rem;
  display: grid;
  gap: 16px;
  max-width: 28rem;
  margin: 0 auto;
  padding: 16vh 24px 32px;
}

.emblem {
  display: grid;
  place-items: center;
  width: 56px;
  height: 56px;
  border-radius: 6px;
  background: var(--wash);
  color: var(--accent);
  font-size: 24px;
}

form {
  display: grid;
  gap: 24px;
  margin-top: 8px;
}

.field {
  height: 3rem;
  margin-top: 4px;
  padding: 0 16px;
  border: 1px solid var(--quiet);
  background: var(--ground);
  color: var(--ink);

  &:focus {
    outline: 2px solid var(--accent);
    outline-offset: -1px;
  }

  &[aria-invalid='true'] {
    border-color: var(--danger);
  }
}

.field-error {
  margin-top: 8px;
  color: var(--danger);
}
