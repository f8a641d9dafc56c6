import Dices from 'lucide-react-native/icons/dices';
import Flag from 'lucide-react-native/icons/flag';
import Tally4 from 'lucide-react-native/icons/tally-4';
import VolumeX from 'lucide-react-native/icons/volume-x';

export const TOOL_ICONS = {
  countIn: Tally4,
  silentBars: VolumeX,
  droppedBeats: Dices,
  autoStop: Flag,
};
