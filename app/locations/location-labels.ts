import type { IconName } from '@/components/ui/icon';
import { createOptions } from '@/components/ui/option';
import type { LocationAmenity, LocationStyle, LocationSummary } from '@/lib/api/generated';
import { formatCount } from '@/lib/format/counts';

export const STYLE_LABELS: Record<LocationStyle, string> = {
  indoor: 'Indoor',
  outdoor: 'Outdoor',
  studio: 'Studio',
  residential: 'Residential',
  industrial: 'Industrial',
  nature: 'Nature',
};

export const AMENITIES: Record<LocationAmenity, { label: string; icon: IconName }> = {
  parking: { label: 'Parking', icon: 'car-outline' },
  three_phase_power: { label: '3-phase power', icon: 'flash-outline' },
  green_room: { label: 'Green room', icon: 'cafe-outline' },
  makeup_room: { label: 'Makeup room', icon: 'brush-outline' },
  catering_area: { label: 'Catering area', icon: 'restaurant-outline' },
  restrooms: { label: 'Restrooms', icon: 'water-outline' },
  wifi: { label: 'Wi-Fi', icon: 'wifi-outline' },
  air_conditioning: { label: 'Air conditioning', icon: 'snow-outline' },
  natural_light: { label: 'Natural light', icon: 'sunny-outline' },
  blackout: { label: 'Blackout', icon: 'contrast-outline' },
  soundproofing: { label: 'Soundproof', icon: 'volume-mute-outline' },
  loading_dock: { label: 'Loading dock', icon: 'cube-outline' },
  step_free_access: { label: 'Step-free access', icon: 'accessibility-outline' },
  night_shoots: { label: 'Night shoots', icon: 'moon-outline' },
};

export const STYLE_OPTIONS = createOptions(STYLE_LABELS);
export const AMENITY_OPTIONS = (Object.keys(AMENITIES) as LocationAmenity[]).map((value) => ({
  value,
  ...AMENITIES[value],
}));

type LocationFacts = Pick<LocationSummary, 'style' | 'area' | 'city' | 'crewCapacity'>;

/** "Arts District, Los Angeles", or the city alone. */
export function formatArea({ area, city }: LocationFacts): string {
  return area && area !== city ? `${area}, ${city}` : city;
}

/** "Industrial · Arts District · 25 crew". */
export function describeLocation(location: LocationFacts, place = location.area || location.city): string {
  return `${STYLE_LABELS[location.style]} · ${place} · ${formatCount(location.crewCapacity)} crew`;
}

export function listFeatureLabels({ style, crewCapacity }: LocationFacts): string[] {
  return [STYLE_LABELS[style], `Up to ${formatCount(crewCapacity)} crew`];
}
