import Bike from 'lucide-react-native/icons/bike';
import Footprints from 'lucide-react-native/icons/footprints';

export const ICON_BY_SPORT = { cycle: Bike, run: Footprints };
