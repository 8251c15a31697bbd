import { getDeviceId } from '../redux/session/clientThunks';
import { useAppDispatch } from './useRedux';

export const useDeviceId = () => useAppDispatch()(getDeviceId());
