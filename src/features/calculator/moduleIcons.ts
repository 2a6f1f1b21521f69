import type { LucideIcon } from 'lucide-react-native';
import Activity from 'lucide-react-native/icons/activity';
import Droplet from 'lucide-react-native/icons/droplet';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Pill from 'lucide-react-native/icons/pill';
import Ruler from 'lucide-react-native/icons/ruler';
import Sigma from 'lucide-react-native/icons/sigma';
import TestTube from 'lucide-react-native/icons/test-tube';
import TestTubes from 'lucide-react-native/icons/test-tubes';
import Weight from 'lucide-react-native/icons/weight';

import type { ModuleId } from '@/domain/types';

export const MODULE_ICONS: Record<ModuleId, LucideIcon> = {
  ckdepi2021cr: Activity,
  ckdepi2021crcys: TestTubes,
  ckdepi2012cys: TestTube,
  ckdepi2009cr: Droplet,
  mdrd: FlaskConical,
  cockcroftGault: Pill,
  mayo: Sigma,
  bmi: Weight,
  bsa: Ruler,
  all: LayoutGrid,
};
