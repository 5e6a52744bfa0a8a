import type { LucideIcon } from 'lucide-react-native';
import Baby from 'lucide-react-native/icons/baby';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import FileText from 'lucide-react-native/icons/file-text';
import Heart from 'lucide-react-native/icons/heart';
import House from 'lucide-react-native/icons/house';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Luggage from 'lucide-react-native/icons/luggage';
import Package from 'lucide-react-native/icons/package';
import Phone from 'lucide-react-native/icons/phone';
import PlaneLanding from 'lucide-react-native/icons/plane-landing';
import PlaneTakeoff from 'lucide-react-native/icons/plane-takeoff';
import Sprout from 'lucide-react-native/icons/sprout';

import type { Stage } from '@/domain/deployment-stage';

const STAGE_ICONS: Record<Stage, LucideIcon> = {
  pre: ClipboardList,
  departure: PlaneTakeoff,
  mid: CalendarDays,
  preReunion: PlaneLanding,
  reunion: Heart,
  post: Sprout,
};

const STARTER_TEMPLATE_ICONS = new Map<string | null, LucideIcon>([
  ['before-you-deploy', Luggage],
  ['children-and-school', Baby],
  ['first-week-at-home', House],
  ['heading-home', Luggage],
  ['home-and-car', House],
  ['paperwork-and-money', FileText],
  ['sending-a-parcel', Package],
  ['staying-in-touch', Phone],
]);

/** The feed has no icon field, so a `templateId` that is not listed gets the icon of its `stage`. */
export function getChecklistIcon(templateId: string | null, stage: Stage | null): LucideIcon {
  return STARTER_TEMPLATE_ICONS.get(templateId) ?? (stage ? STAGE_ICONS[stage] : ListChecks);
}
