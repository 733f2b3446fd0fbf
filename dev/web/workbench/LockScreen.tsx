import { getFormatter } from '../../../src/i18n/format';
import type { WidgetRecord } from '../../../src/modules/widget/types';
import { WIDGET_STORAGE_KEY } from '../device/createBrowserDevice';
import {
  NOTIFICATIONS_STORAGE_KEY,
  type PostedNotification,
} from '../device/notifications';
import { Widget } from './Widget';
import { useStoredJson } from './windowState';

const { formatTime } = getFormatter('en');

export const LockScreen = ({
  onOpenLink,
}: {
  onOpenLink(link: string): void;
}) => {
  const record = useStoredJson<WidgetRecord>(WIDGET_STORAGE_KEY);
  const notifications =
    useStoredJson<PostedNotification[]>(NOTIFICATIONS_STORAGE_KEY) ?? [];

  return (
    <section className="group lock-screen" aria-label="Lock screen">
      <h3>Lock screen</h3>
      {record ? (
        <Widget record={record} onPress={() => onOpenLink(record.link)} />
      ) : (
        <p>No widget data yet</p>
      )}
      {notifications.length === 0 && <p>No notifications</p>}
      {notifications.map(({ title, body, link, firstAt }, index) => (
        <button
          key={index}
          type="button"
          className="notification"
          onClick={() => onOpenLink(link)}
        >
          <strong>{title}</strong>
          <span>{body}</span>
          {firstAt !== undefined && (
            <small>Scheduled daily at {formatTime(firstAt)}</small>
          )}
        </button>
      ))}
    </section>
  );
};
