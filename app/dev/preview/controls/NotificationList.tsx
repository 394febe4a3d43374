import { useStore } from '@nanostores/react';
import { formatClockTime } from '@transit/core';
import type { ReactElement } from 'react';
import type { SimulatedPhone } from '../simulatedPhone';

export function NotificationList({ phone }: { phone: SimulatedPhone }): ReactElement {
  const { notifications } = phone.services;
  const delivered = useStore(notifications.delivered);
  const scheduled = useStore(notifications.scheduled);
  const ongoing = useStore(notifications.ongoing);
  return (
    <section>
      <h2>Notifications</h2>
      {delivered.length + scheduled.length === 0 && <p>None sent yet. Follow a ride to get one.</p>}
      <ul aria-label="Sent notifications" className="notifications">
        {delivered.map(({ title, body }, index) => (
          <li key={index}>
            <button onClick={() => phone.pressNotification()}>
              <strong>{title}</strong> {body}
            </button>
          </li>
        ))}
      </ul>
      {ongoing && (
        <p>
          Ongoing: {ongoing.title} · {ongoing.body}
        </p>
      )}
      {scheduled.map(({ id, title, dueEpochMs }) => (
        <p key={id}>
          Scheduled for {formatClockTime(dueEpochMs / 1000)}: {title}
        </p>
      ))}
    </section>
  );
}
