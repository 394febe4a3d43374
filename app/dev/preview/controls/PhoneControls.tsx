import { useStore } from '@nanostores/react';
import { useEffect, useState, type ReactElement } from 'react';
import { Appearance, useColorScheme } from 'react-native';
import { resolveLanguage } from '../../../src/i18n/resolveLanguage';
import { GRAND_PLACE_POSITION } from '../../fakes/fakeLocation';
import type { SimulatedPhone } from '../simulatedPhone';
import { SelectField } from './SelectField';

const POSITIONS = {
  brussels: GRAND_PLACE_POSITION,
  antwerpen: { lat: 51.21791, lon: 4.41902, accuracyMeters: 12 },
  gent: { lat: 51.03712, lon: 3.71193, accuracyMeters: 12 },
  liege: { lat: 50.62571, lon: 5.56893, accuracyMeters: 12 },
  approximate: { lat: 50.84, lon: 4.36, accuracyMeters: 1500 },
  abroad: { lat: 48.88094, lon: 2.35531, accuracyMeters: 12 },
  none: null,
};

const POSITION_LABELS: Record<keyof typeof POSITIONS, string> = {
  brussels: 'Brussels',
  antwerpen: 'Antwerpen',
  gent: 'Gent',
  liege: 'Liège',
  approximate: 'Brussels, approximate',
  abroad: 'Paris',
  none: 'No signal',
};

const PERMISSION_LABELS = {
  undetermined: 'Not asked',
  granted: 'Allowed',
  denied: 'Refused',
  blocked: 'Blocked',
};

export function PhoneControls({ phone, frame }: { phone: SimulatedPhone; frame: HTMLElement }): ReactElement {
  const { connectivity, isInForeground, location, notifications, systemLanguageTag } = phone.services;
  const isOnline = useStore(connectivity.isOnline);
  const isUnlocked = useStore(isInForeground);
  const language = resolveLanguage('system', useStore(systemLanguageTag));
  const themeName = useColorScheme() === 'dark' ? 'dark' : 'light';
  const [positionName, setPositionName] = useState<keyof typeof POSITIONS>('brussels');
  // The app changes the permissions too, so they are read again on each tick of its clock.
  useStore(useStore(phone.runtime).api.ticker.nowSec);

  function changePosition(name: keyof typeof POSITIONS): void {
    setPositionName(name);
    location.position.set(POSITIONS[name]);
  }

  useEffect(() => void frame.toggleAttribute('inert', !isUnlocked), [frame, isUnlocked]);

  return (
    <section>
      <h2>Phone</h2>
      <label>
        Offline
        <input type="checkbox" checked={!isOnline} onChange={() => connectivity.isOnline.set(!isOnline)} />
      </label>
      <label>
        Screen locked
        <input type="checkbox" checked={!isUnlocked} onChange={() => isInForeground.set(!isUnlocked)} />
      </label>
      <SelectField
        label="Notifications as on"
        labelsByValue={{ ios: 'iPhone', android: 'Android' }}
        value={notifications.canRunInBackground ? 'android' : 'ios'}
        onChange={(platform) => phone.setPlatform(platform)}
      />
      <SelectField
        label="Position"
        labelsByValue={POSITION_LABELS}
        value={positionName}
        onChange={changePosition}
      />
      <SelectField
        label="Location permission"
        labelsByValue={PERMISSION_LABELS}
        value={location.permission}
        onChange={(permission) => phone.setPermission(location, permission)}
      />
      <SelectField
        label="Notification permission"
        labelsByValue={PERMISSION_LABELS}
        value={notifications.permission}
        onChange={(permission) => phone.setPermission(notifications, permission)}
      />
      <SelectField
        label="System language"
        labelsByValue={{ nl: 'Nederlands', fr: 'Français', en: 'English' }}
        value={language}
        onChange={(tag) => systemLanguageTag.set(tag)}
      />
      <SelectField
        label="System theme"
        labelsByValue={{ light: 'Light', dark: 'Dark' }}
        value={themeName}
        onChange={(name) => Appearance.setColorScheme(name)}
      />
      <div className="buttons">
        <button onClick={() => void phone.advanceOneMinute()}>+1 minute</button>
        <button onClick={() => phone.restartApp()}>Restart app</button>
      </div>
    </section>
  );
}
