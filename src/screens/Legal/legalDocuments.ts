import FileText from 'lucide-react-native/icons/file-text';
import Library from 'lucide-react-native/icons/library';
import ShieldCheck from 'lucide-react-native/icons/shield-check';

/** Keyed by the last segment of the page's path on the server. */
export const LEGAL_DOCUMENTS = {
  terms: {
    icon: FileText,
    title: 'Terms',
    subtitle: 'Using Wingcue and buying Pro',
  },
  privacy: {
    icon: ShieldCheck,
    title: 'Privacy',
    subtitle: 'What is stored, and where',
  },
  licences: {
    icon: Library,
    title: 'Licences',
    subtitle: 'Open-source software and fonts',
  },
};
