import type { StandInControl } from '../../stand-in/client/control';
import { LockScreen } from './LockScreen';
import { PhoneControls } from './PhoneControls';
import { PhoneFrame } from './PhoneFrame';
import { StandInPanel } from './StandInPanel';
import { usePhone } from './usePhone';

export const Workbench = ({ control }: { control: StandInControl }) => {
  const phone = usePhone();

  return (
    <div className="workbench">
      <PhoneFrame phone={phone} />
      <main className="panel">
        <h1>Buyphase preview</h1>
        <div className="groups">
          <PhoneControls phone={phone} />
          <LockScreen onOpenLink={phone.openLink} />
        </div>
        <StandInPanel control={control} />
      </main>
    </div>
  );
};
