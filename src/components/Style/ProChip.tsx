import Lock from 'lucide-react-native/icons/lock';
import { Chip } from '../Common';

export const ProChip = () => <Chip label="Pro" icon={Lock} />;
