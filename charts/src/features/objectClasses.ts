import {
  classifyContour,
  classifyCoverage,
  classifyLand,
  classifyLight,
  classifyMooring,
  classifySeabed,
  classifyShorelineConstruction,
  classifySounding,
  createAidClassifier,
  createAreaClassifier,
  createDepthAreaClassifier,
  createHazardClassifier,
  createNameClassifier,
  createStructureClassifier,
  type Classifier,
} from './classifiers';

/** The S-57 object classes that the builder reads, each with a pattern for LINZ's name of it. */
export const OBJECT_CLASSES = {
  M_COVR: ['coverage', classifyCoverage],
  DEPARE: ['depth-area', createDepthAreaClassifier({})],
  DRGARE: ['dredged-area', createDepthAreaClassifier({ dredged: true })],
  DEPCNT: ['depth-contour', classifyContour],
  SOUNDG: ['sounding', classifySounding],
  LNDARE: ['land-area', classifyLand],
  SBDARE: ['seabed-area', classifySeabed],

  UWTROC: ['underwater-awash-rock', createHazardClassifier('rock')],
  WRECKS: ['wreck', createHazardClassifier('wreck')],
  HULKES: ['hulk', createHazardClassifier('wreck')],
  OBSTRN: ['obstruction', createHazardClassifier('obstruction')],
  FSHFAC: ['fishing-facility', createHazardClassifier('obstruction')],
  OFSPLF: ['offshore-platform', createHazardClassifier('obstruction')],

  WEDKLP: ['weed-kelp', createAreaClassifier('kelp')],
  MARCUL: ['marine-(farm|culture).*', createAreaClassifier('marineFarm')],
  CBLARE: ['cable-area', createAreaClassifier('cableArea')],
  RESARE: ['restricted-area', createAreaClassifier('restricted')],
  UNSARE: ['unsurveyed-area', createAreaClassifier('unsurveyed')],
  DMPGRD: ['dumping-ground', createAreaClassifier('dumpingGround')],
  ACHARE: ['anchorage-area', createAreaClassifier('anchorage')],

  SLCONS: ['shoreline-construction', classifyShorelineConstruction],
  MORFAC: ['mooring-warping-facility', classifyMooring],
  PONTON: ['pontoon', createStructureClassifier('wharf')],
  FLODOC: ['floating-dock', createStructureClassifier('wharf')],
  CAUSWY: ['causeway', createStructureClassifier('breakwater')],
  DAMCON: ['dam', createStructureClassifier('seawall')],
  PILPNT: ['pile', createStructureClassifier('pile')],
  PYLONS: ['pylon-bridge-support', createStructureClassifier('pile')],
  BRIDGE: ['bridge', createStructureClassifier('bridge')],
  PIPOHD: ['pipeline-overhead', createStructureClassifier('overheadPipe')],
  CBLOHD: ['cable-overhead', createStructureClassifier('overheadCable')],
  CBLSUB: ['cable-submarine', createStructureClassifier('submarineCable')],
  PIPSOL: ['pipeline-submarine.*', createStructureClassifier('pipeline')],

  BOYLAT: ['buoy-lateral', createAidClassifier('buoy')],
  BOYCAR: ['buoy-cardinal', createAidClassifier('buoy')],
  BOYISD: ['buoy-isolated-danger', createAidClassifier('buoy', 'isolatedDanger')],
  BOYSAW: ['buoy-safe-water', createAidClassifier('buoy', 'safeWater')],
  BOYSPP: ['buoy-special-purpose.*', createAidClassifier('buoy')],
  BCNLAT: ['beacon-lateral', createAidClassifier('beacon')],
  BCNCAR: ['beacon-cardinal', createAidClassifier('beacon')],
  BCNISD: ['beacon-isolated-danger', createAidClassifier('beacon', 'isolatedDanger')],
  BCNSAW: ['beacon-safe-water', createAidClassifier('beacon', 'safeWater')],
  BCNSPP: ['beacon-special-purpose.*', createAidClassifier('beacon')],
  LIGHTS: ['light', classifyLight],

  SEAARE: ['sea-area.*', createNameClassifier('water')],
  LNDRGN: ['land-region', createNameClassifier('land')],
  BUAARE: ['built-up-area', createNameClassifier('town')],
} satisfies Record<string, [linzNamePattern: string, classify: Classifier]>;

export type ObjectClass = keyof typeof OBJECT_CLASSES;

export function isObjectClass(name: string): name is ObjectClass {
  return Object.hasOwn(OBJECT_CLASSES, name);
}

export const ALL_OBJECT_CLASSES = Object.keys(OBJECT_CLASSES).filter(isObjectClass);
