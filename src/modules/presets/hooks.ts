import { useRecordStore } from '../../hooks/useRecordStore';
import { useScope } from '../../services/account/context';
import { getPresetsStore } from '../../store/presets.store';

export const usePresets = () => useRecordStore(getPresetsStore(useScope()));
