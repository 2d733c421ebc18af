import { toSearchKey } from '../text';
import { createCatalogue, type Catalogue } from './catalogue';

const OIL_CHEMICAL_TANKER_NAMES = [
  'Oil/Chemical',
  'Oil/Chemical Tanker',
  'Chemical/Oil Tanker',
  'Chemical/Oil Products Tanker',
  'Oil/Chem',
] as const;

const OIL_CHEMICAL_TANKER_KEYS = OIL_CHEMICAL_TANKER_NAMES.map(toSearchKey);

// `Panamax` is a size and a bare `Tanker` names no cargo, so neither is an alias.
const VESSEL_TYPE_ENTRIES = [
  {
    name: 'Bulk Carrier',
    aliases: [
      'Bulker',
      'Bulk',
      'Ore',
      'Ore Carrier',
      'Cement',
      'Cement Carrier',
      'Aggregates Carrier',
      'Handysize',
      'Capesize',
    ],
  },
  { name: 'Container Ship', aliases: ['Container', 'Container Vessel', 'Feeder', 'Boxship'] },
  {
    name: 'General Cargo',
    aliases: ['General Cargo Ship', 'Dry Cargo', 'Multi-purpose', 'MPP', 'Coaster', 'Heavy Lift'],
  },
  {
    name: 'Oil Tanker',
    aliases: [
      'Crude',
      'Crude Tanker',
      'Crude Oil Tanker',
      'Products',
      'Product Tanker',
      'Products Tanker',
      'Oil Products Tanker',
      'VLCC',
      'Aframax',
      'Shuttle',
      'Shuttle Tanker',
      'Bunkering',
      'Bunkering Tanker',
    ],
  },
  { name: 'Chemical Tanker', aliases: ['Chemical', ...OIL_CHEMICAL_TANKER_NAMES] },
  { name: 'LNG Carrier', aliases: ['LNG', 'LNG Tanker'] },
  { name: 'LPG Carrier', aliases: ['LPG', 'LPG Tanker', 'VLGC'] },
  { name: 'Ro-Ro', aliases: ['Ro-Ro Cargo Ship', 'Vehicles Carrier', 'Car Carrier', 'PCTC'] },
  { name: 'Passenger Ship', aliases: ['Passenger', 'Cruise', 'Cruise Ship', 'Ferry', 'RoPax'] },
  {
    name: 'Offshore',
    aliases: [
      'AHTS',
      'PSV',
      'OSV',
      'DSV',
      'FPSO',
      'Crew Boat',
      'Cable Layer',
      'Drill Ship',
      'Offshore Supply Ship',
    ],
  },
  { name: 'Reefer', aliases: ['Refrigerated Cargo Ship'] },
  { name: 'Livestock Carrier', aliases: ['Livestock'] },
  { name: 'Tug', aliases: ['Tugboat'] },
  { name: 'Dredger', aliases: [] },
  { name: 'Research Vessel', aliases: ['Research'] },
  { name: 'Fishing Vessel', aliases: ['Fishing'] },
  { name: 'Yacht', aliases: [] },
] as const;

export const VESSEL_TYPES: Catalogue<(typeof VESSEL_TYPE_ENTRIES)[number]> =
  createCatalogue(VESSEL_TYPE_ENTRIES);

/** The keys of the vessel types toward which service counts. An oil/chemical tanker counts toward both. */
export function listCreditedVesselTypeKeys(vesselType: string): string[] {
  const isOilChemicalTanker = OIL_CHEMICAL_TANKER_KEYS.includes(toSearchKey(vesselType));
  return (isOilChemicalTanker ? ['Oil Tanker', 'Chemical Tanker'] : [vesselType]).map(
    VESSEL_TYPES.resolveKey,
  );
}
