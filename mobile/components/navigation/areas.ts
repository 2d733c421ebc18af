import Briefcase from 'lucide-react-native/icons/briefcase';
import Building from 'lucide-react-native/icons/building';
import FileBadge from 'lucide-react-native/icons/file-badge';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Ship from 'lucide-react-native/icons/ship';
import UserRound from 'lucide-react-native/icons/user-round';

export const AREAS = [
  { name: 'accounts', href: '/accounts', icon: Building },
  { name: 'profile', href: '/profile', icon: UserRound },
  { name: 'documents', href: '/documents', icon: FileBadge },
  { name: 'assignments', href: '/assignments', icon: Ship },
  { name: 'jobs', href: '/jobs', icon: Briefcase },
  { name: 'messages', href: '/messages', icon: MessageSquare },
] as const;
