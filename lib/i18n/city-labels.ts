import type { City } from '../geo/city';
import type { Language } from './translator';

export function formatCityName(city: City, language: Language): string {
  return (language === 'hi' && city.hindiName) || city.name;
}

function formatState(city: City, language: Language): string | null {
  return (language === 'hi' && city.hindiState) || city.state;
}

function formatCountry(city: City, language: Language): string {
  return language === 'hi' ? city.hindiCountry : city.country;
}

function joinDistinctParts(parts: (string | null)[]): string {
  return [...new Set(parts.filter(Boolean))].join(', ');
}

/** Returns the city with its state in India, and with its country elsewhere. */
export function formatCityLabel(city: City, language: Language): string {
  const region =
    city.country === 'India' ? formatState(city, language) : formatCountry(city, language);
  return joinDistinctParts([formatCityName(city, language), region]);
}

/** Returns the district, state and country, which tell towns of one name apart. */
export function formatCityRegion(city: City, language: Language): string {
  const district = city.district === city.name ? null : city.district;
  return joinDistinctParts([district, formatState(city, language), formatCountry(city, language)]);
}
