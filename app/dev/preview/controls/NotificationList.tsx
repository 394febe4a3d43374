import { useStore } from '@nanostores/react';
import type { ReactElement } from 'react';
import type { FakeNotifications } from '../../fakes/fakeNotifications';

export function NotificationList({ notifications }: { notifications: FakeNotifications }): ReactElement {
  const delivered = useStore(notifications.delivered);
  const scheduled = useStore(notifications.scheduled);
  return (
    <section>
      <h2>Notifications</h2>
      {delivered.length === 0 && <p>None sent yet. Follow a ride to get one.</p>}
      <ul aria-label="Sent notifications" className="notifications">
        {delivered.map(({ title, body }, index) => (
          <li key={index}>
            <button onClick={() => notifications.pressNotification()}>
              <strong>{title}</strong> {body}
            </button>
          </li>
        ))}
      </ul>
      {scheduled.map(({ id, title }) => (
        <p key={id}>Scheduled with the system: {title}</p>
      ))}
    </section>
  );
}
