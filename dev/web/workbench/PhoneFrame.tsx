import type { Phone } from './usePhone';
import { useWindowHeight } from './windowState';

const SCREEN_HEIGHT = 844;
/** The bezel and the margin around it, above and below. */
const VERTICAL_INSET = 52;

/** The screen keeps its size in CSS pixels, and is scaled down to fit a short window. */
export const PhoneFrame = ({ phone }: { phone: Phone }) => {
  const { frameRef, width, launch, isAppOpen } = phone;
  const scale = Math.min(
    (useWindowHeight() - VERTICAL_INSET) / SCREEN_HEIGHT,
    1,
  );

  return (
    <div
      className="phone"
      style={{ width: width * scale, height: SCREEN_HEIGHT * scale }}
    >
      {launch && (
        <iframe
          key={launch.id}
          ref={frameRef}
          title="Buyphase"
          src={launch.url}
          width={width}
          height={SCREEN_HEIGHT}
          style={{ transform: `scale(${scale})` }}
        />
      )}
      {!isAppOpen && <p>The app is closed</p>}
    </div>
  );
};
