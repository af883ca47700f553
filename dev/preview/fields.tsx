import type { ReactElement } from 'react';

import type { NamedFile } from '../standIns/deviceRecords';

interface FieldProps<Value> {
  label: string;
  value: Value;
  onChange: (value: Value) => void;
}

interface SelectFieldProps<Value extends string> extends FieldProps<Value> {
  optionLabels: Record<Value, string>;
}

export function SelectField<Value extends string>(props: SelectFieldProps<Value>): ReactElement {
  const { label, value, optionLabels, onChange } = props;

  return (
    <label className="field">
      {label}
      <select value={value} onChange={(event) => onChange(event.target.value as Value)}>
        {Object.entries<string>(optionLabels).map(([optionValue, optionLabel]) => (
          <option key={optionValue} value={optionValue}>
            {optionLabel}
          </option>
        ))}
      </select>
    </label>
  );
}

export function CheckboxField({ label, value, onChange }: FieldProps<boolean>): ReactElement {
  return (
    <label className="field">
      {label}
      <input type="checkbox" checked={value} onChange={(event) => onChange(event.target.checked)} />
    </label>
  );
}

interface NumberFieldProps extends FieldProps<number> {
  min?: number;
  max?: number;
}

/** Keeps incomplete text, such as a lone minus sign, and reports only valid numbers. */
export function NumberField({ label, value, min, max, onChange }: NumberFieldProps): ReactElement {
  return (
    <label className="field">
      {label}
      <input
        type="number"
        step="any"
        required
        min={min}
        max={max}
        defaultValue={value}
        onChange={({ target }) => target.validity.valid && onChange(target.valueAsNumber)}
      />
    </label>
  );
}

interface FileFieldProps {
  label: string;
  mimeTypes: string[];
  onSelect: (file: NamedFile) => void;
}

export function FileField({ label, mimeTypes, onSelect }: FileFieldProps): ReactElement {
  async function selectFile(file: File | undefined): Promise<void> {
    if (file !== undefined) {
      const bytes = new Uint8Array(await file.arrayBuffer());
      onSelect({ name: file.name, mimeType: file.type, bytes });
    }
  }

  return (
    <label className="field">
      {label}
      <input
        type="file"
        accept={mimeTypes.join(',')}
        onChange={(event) => void selectFile(event.target.files?.[0])}
      />
    </label>
  );
}
