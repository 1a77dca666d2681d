import type { IconDefinition } from '@fortawesome/free-solid-svg-icons';
import { faBacteria } from '@fortawesome/free-solid-svg-icons/faBacteria';
import { faBanSmoking } from '@fortawesome/free-solid-svg-icons/faBanSmoking';
import { faBiohazard } from '@fortawesome/free-solid-svg-icons/faBiohazard';
import { faBowlFood } from '@fortawesome/free-solid-svg-icons/faBowlFood';
import { faBoxOpen } from '@fortawesome/free-solid-svg-icons/faBoxOpen';
import { faBug } from '@fortawesome/free-solid-svg-icons/faBug';
import { faCat } from '@fortawesome/free-solid-svg-icons/faCat';
import { faClipboardList } from '@fortawesome/free-solid-svg-icons/faClipboardList';
import { faFan } from '@fortawesome/free-solid-svg-icons/faFan';
import { faFaucetDrip } from '@fortawesome/free-solid-svg-icons/faFaucetDrip';
import { faFileLines } from '@fortawesome/free-solid-svg-icons/faFileLines';
import { faHand } from '@fortawesome/free-solid-svg-icons/faHand';
import { faHandsBubbles } from '@fortawesome/free-solid-svg-icons/faHandsBubbles';
import { faIdBadge } from '@fortawesome/free-solid-svg-icons/faIdBadge';
import { faMosquito } from '@fortawesome/free-solid-svg-icons/faMosquito';
import { faPaw } from '@fortawesome/free-solid-svg-icons/faPaw';
import { faRecycle } from '@fortawesome/free-solid-svg-icons/faRecycle';
import { faShirt } from '@fortawesome/free-solid-svg-icons/faShirt';
import { faSignHanging } from '@fortawesome/free-solid-svg-icons/faSignHanging';
import { faSink } from '@fortawesome/free-solid-svg-icons/faSink';
import { faSprayCan } from '@fortawesome/free-solid-svg-icons/faSprayCan';
import { faTag } from '@fortawesome/free-solid-svg-icons/faTag';
import { faTemperatureHalf } from '@fortawesome/free-solid-svg-icons/faTemperatureHalf';
import { faThermometer } from '@fortawesome/free-solid-svg-icons/faThermometer';
import { faToilet } from '@fortawesome/free-solid-svg-icons/faToilet';
import { faTrashCan } from '@fortawesome/free-solid-svg-icons/faTrashCan';
import { faUtensils } from '@fortawesome/free-solid-svg-icons/faUtensils';
import { faWrench } from '@fortawesome/free-solid-svg-icons/faWrench';
import type { Theme } from '@placard/domain';

export const FINDING_ICONS: Record<Theme, IconDefinition> = {
  sewage: faBiohazard,
  rats: faPaw,
  mice: faPaw,
  roaches: faBug,
  flies: faMosquito,
  temperature: faTemperatureHalf,
  contamination: faBacteria,
  handWashing: faHandsBubbles,
  hygiene: faShirt,
  foodSource: faBoxOpen,
  foodProtection: faBowlFood,
  utensils: faUtensils,
  dishwashing: faSink,
  animals: faCat,
  chemicals: faSprayCan,
  pestConditions: faTrashCan,
  obstruction: faHand,
  plumbing: faFaucetDrip,
  toilets: faToilet,
  thermometers: faThermometer,
  maintenance: faWrench,
  ventilation: faFan,
  supervisor: faIdBadge,
  safetyPlans: faFileLines,
  pestRecords: faFileLines,
  labels: faTag,
  smoking: faBanSmoking,
  permits: faFileLines,
  recycling: faRecycle,
  signs: faSignHanging,
  other: faClipboardList,
};
