import { lightFormat } from 'date-fns/lightFormat';
import { type ReactElement, useState } from 'react';
import { useStore } from 'zustand';

import { reloadWithSampleData } from '../browser/browser-database';
import {
  type DeviceSettings,
  LOCATION_RESULTS,
  PERMISSION_ANSWERS,
  resumeDevice,
  type SimulatedDevice,
} from '../fakes/simulated-device';
import { SERVER_SCENARIOS } from '../feed-server/server-scenarios';
import { CheckboxControl, ControlRow, INPUT_CLASS_NAME, SelectControl } from './panel-controls';

type SettingBinding<Value> = { value: Value; onChange: (value: Value) => void };

export function ControlPanel({ device }: { device: SimulatedDevice }): ReactElement {
  const settings: DeviceSettings = useStore(device);
  const [initialTime] = useState(() =>
    lightFormat(Date.now() + settings.clockOffsetMs, "yyyy-MM-dd'T'HH:mm"),
  );

  function bindSetting<Name extends keyof DeviceSettings>(
    name: Name,
  ): SettingBinding<DeviceSettings[Name]> {
    return { value: settings[name], onChange: (value) => resumeDevice(device, { [name]: value }) };
  }

  return (
    <aside className="hidden max-h-full w-96 flex-col gap-1.5 overflow-auto rounded-2xl bg-card p-5 font-normal text-[14px] text-foreground md:flex">
      <h2 className="font-bold text-[18px]">Simulated phone</h2>
      <ControlRow label="Current time">
        <input
          type="datetime-local"
          className={INPUT_CLASS_NAME}
          defaultValue={initialTime}
          onChange={({ target }) =>
            resumeDevice(device, { clockOffsetMs: Date.parse(target.value) - Date.now() || 0 })
          }
        />
      </ControlRow>
      <SelectControl label="Text size" options={[1, 1.3, 2]} {...bindSetting('fontScale')} />
      <SelectControl
        label="Connection"
        options={['wifi', 'cellular', 'offline']}
        {...bindSetting('connectionType')}
      />
      <SelectControl
        label="Feed server"
        options={SERVER_SCENARIOS}
        {...bindSetting('serverScenario')}
      />
      <SelectControl
        label="Location access"
        options={LOCATION_RESULTS}
        {...bindSetting('locationResult')}
      />
      {(['latitude', 'longitude'] as const).map((axis) => (
        <ControlRow key={axis} label={`Position, ${axis}`}>
          <input
            type="number"
            className={INPUT_CLASS_NAME}
            defaultValue={settings.position[axis]}
            onChange={({ target }) =>
              device.setState({ position: { ...settings.position, [axis]: Number(target.value) } })
            }
          />
        </ControlRow>
      ))}
      <SelectControl
        label="Calendar access"
        options={PERMISSION_ANSWERS}
        {...bindSetting('calendarPermission')}
      />
      <SelectControl
        label="Notification access"
        options={PERMISSION_ANSWERS}
        {...bindSetting('notificationPermission')}
      />
      <CheckboxControl label="Has a feed (after a reload)" {...bindSetting('hasFeedUrl')} />
      <CheckboxControl label="Has a mail account" {...bindSetting('hasMailAccount')} />
      <CheckboxControl label="Other apps take links" {...bindSetting('canOpenUrls')} />
      <CheckboxControl label="Clipboard works" {...bindSetting('canCopyText')} />
      <CheckboxControl label="Reminders can be set" {...bindSetting('canScheduleReminders')} />
      <CheckboxControl label="Map tiles load" {...bindSetting('canLoadMapTiles')} />
      <CheckboxControl label="Storage is full" {...bindSetting('isStorageFull')} />
      <CheckboxControl label="Storage is slow" {...bindSetting('isStorageSlow')} />
      <CheckboxControl label="Screen reader is on" {...bindSetting('isScreenReaderEnabled')} />
      <button
        type="button"
        className="mt-2 min-h-10 cursor-pointer rounded-md bg-primary font-semibold text-primary-foreground"
        onClick={() => reloadWithSampleData({ recordScale: 1 })}
      >
        Load sample data
      </button>
    </aside>
  );
}
