import { useEffect, useState } from 'react';
import { getFormatter } from '../../../src/i18n/format';
import type { WidgetRecord } from '../../../src/modules/widget/types';
import { DAY_MS, HOUR_MS, SECOND_MS } from '../../../src/utils/time';

const { formatCountdown } = getFormatter('en');

const useDeviceTime = () => {
  const [time, setTime] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setTime(Date.now()), SECOND_MS);
    return () => clearInterval(timer);
  }, []);
  return time;
};

interface WidgetProps {
  record: WidgetRecord;
  onPress(): void;
}

/** An imitation of the rectangular and circular native widgets. */
export const Widget = ({ record, onPress }: WidgetProps) => {
  const remainingMs = Math.max((record.resetAt ?? 0) - useDeviceTime(), 0);
  const isExpired = record.resetAt !== null && remainingMs === 0;

  return (
    <button type="button" className="widgets" onClick={onPress}>
      <span className="rectangular-widget">
        {remainingMs > 0 && (
          <time title={record.countdownLabel}>
            ✦ {formatCountdown(remainingMs)}
          </time>
        )}
        <strong>{isExpired ? record.expiredTitle : record.title}</strong>
        <small>{isExpired ? record.expiredDetail : record.detail}</small>
      </span>
      <svg className="circular-widget" viewBox="0 0 72 72" aria-hidden>
        <circle />
        <circle pathLength={1} strokeDasharray={`${remainingMs / DAY_MS} 1`} />
        <text x={36} y={remainingMs > 0 ? 33 : 41}>
          ✦
        </text>
        {remainingMs > 0 && (
          <text x={36} y={51}>
            {Math.floor(remainingMs / HOUR_MS)}h
          </text>
        )}
      </svg>
    </button>
  );
};
