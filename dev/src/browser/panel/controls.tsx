import { useState, type ReactNode } from 'react';

interface ControlProps<Value> {
  label: string;
  value: Value;
  onChange: (value: Value) => void;
}

export function Section({ title, children }: { title: string; children: ReactNode }) {
  return (
    <fieldset>
      <legend>{title}</legend>
      {children}
    </fieldset>
  );
}

export function Toggle({ label, value, onChange }: ControlProps<boolean>) {
  return (
    <label>
      {label}
      <input
        type="checkbox"
        role="switch"
        checked={value}
        onChange={(event) => onChange(event.target.checked)}
      />
    </label>
  );
}

export function NumberInput({ label, value, onChange }: ControlProps<number>) {
  // Holds the text being typed, which a moving boat would otherwise overwrite.
  const [draft, setDraft] = useState<string | null>(null);

  function commitDraft() {
    if (draft) onChange(Number(draft));
    setDraft(null);
  }

  return (
    <label>
      {label}
      <input
        type="number"
        step="any"
        value={draft ?? Number(value.toFixed(5))}
        onChange={(event) => setDraft(event.target.value)}
        onBlur={commitDraft}
        onKeyDown={(event) => event.key === 'Enter' && commitDraft()}
      />
    </label>
  );
}
