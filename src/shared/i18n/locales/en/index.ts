import core from './core.json';
import kits from './kits.json';
import library from './library.json';
import phone from './phone.json';
import playback from './playback.json';
import premium from './premium.json';
import setlists from './setlists.json';
import transfer from './transfer.json';

export default {
  ...core,
  ...playback,
  ...library,
  ...premium,
  ...setlists,
  ...kits,
  ...transfer,
  ...phone,
};
