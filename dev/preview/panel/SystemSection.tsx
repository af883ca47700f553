import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { CheckboxField, NumberField, SelectField } from '../fields';
import type { DeviceProps } from '../previewDevice';

const CONNECTION_LABELS = { wifi: 'Wi-Fi', cellular: 'Cellular', offline: 'Airplane mode' };
const COLOR_SCHEME_LABELS = { light: 'Light', dark: 'Dark' };
const LANGUAGE_LABELS = { 'en-GB': 'English (UK)', 'en-US': 'English (US)', 'es-ES': 'Español' };

export function SystemSection({ device }: DeviceProps): ReactElement {
  const state = useStore(device.state);
  const { setState } = device.state;

  // A phone restarts its apps when the language changes.
  function changeLanguage(languageTag: string): void {
    setState({ languageTag });
    void device.restartApp();
  }

  return (
    <section>
      <h2>System</h2>
      <SelectField
        label="Connection"
        value={state.connectionType}
        optionLabels={CONNECTION_LABELS}
        onChange={(connectionType) => setState({ connectionType })}
      />
      <SelectField
        label="Appearance"
        value={state.colorScheme}
        optionLabels={COLOR_SCHEME_LABELS}
        onChange={(colorScheme) => setState({ colorScheme })}
      />
      <SelectField
        label="Language"
        value={state.languageTag}
        optionLabels={LANGUAGE_LABELS}
        onChange={changeLanguage}
      />
      <NumberField
        label="Clock (± min)"
        value={state.clockOffsetMs / 60_000}
        onChange={(minutes) => setState({ clockOffsetMs: Math.round(minutes * 60_000) })}
      />
      <CheckboxField
        label="Disk full"
        value={state.isDiskFull}
        onChange={(isDiskFull) => setState({ isDiskFull })}
      />
      <CheckboxField
        label="App in the foreground"
        value={state.isInForeground}
        onChange={(isInForeground) => setState({ isInForeground })}
      />
    </section>
  );
}
