import type { ReactElement, ReactNode } from 'react';

export const INPUT_CLASS_NAME =
  'h-8 w-48 rounded-md border border-input bg-card px-2 dark:scheme-dark';

export function ControlRow({
  label,
  children,
}: {
  label: string;
  children: ReactNode;
}): ReactElement {
  return (
    <label className="flex min-h-8 items-center justify-between gap-4">
      {label}
      {children}
    </label>
  );
}

type SelectControlProps<Value> = {
  label: string;
  options: readonly Value[];
  value: Value;
  onChange: (value: Value) => void;
};

export function SelectControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SelectControlProps<Value>): ReactElement {
  return (
    <ControlRow label={label}>
      <select
        className={INPUT_CLASS_NAME}
        value={value}
        onChange={({ target }) => onChange(options[target.selectedIndex] ?? value)}
      >
        {options.map((option) => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </ControlRow>
  );
}

type CheckboxControlProps = { label: string; value: boolean; onChange: (value: boolean) => void };

export function CheckboxControl({ label, value, onChange }: CheckboxControlProps): ReactElement {
  return (
    <ControlRow label={label}>
      <input
        type="checkbox"
        className="size-5 accent-primary"
        checked={value}
        onChange={({ target }) => onChange(target.checked)}
      />
    </ControlRow>
  );
}
