import { useRecordStore } from '../../hooks/useRecordStore';
import { useServices } from '../../services/context';
import { getLastExportStore } from '../../store/backup.store';

export const useLastExportTime = () =>
  useRecordStore(getLastExportStore(useServices())).data;
