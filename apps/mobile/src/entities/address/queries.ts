import { getMunicipalities } from '@brazilian-utils/brazilian-utils/get-municipalities';
import { normalizeSearchText } from '@eixo/domain';

import { defineQuery, type PageParams } from '@/shared/database';

export interface City {
  /** The IBGE code. */
  id: string;
  name: string;
  state: string;
  searchText: string;
}

let cities: City[] | undefined;

function listCities(): City[] {
  return (cities ??= getMunicipalities().map(({ code, name, stateCode }) => ({
    id: code,
    name,
    state: stateCode,
    searchText: normalizeSearchText(`${name} ${stateCode}`),
  })));
}

/** Names that start with `search` come before those that only contain it. */
export const searchCities = defineQuery(
  'searchCities',
  [],
  async (_cache, { search, limit }: PageParams & { search: string }) => {
    const searchText = normalizeSearchText(search);
    if (searchText === '') return [];
    const matches = listCities().filter((city) => city.searchText.includes(searchText));
    const isPrefixMatch = (city: City): boolean => city.searchText.startsWith(searchText);
    return [...matches.filter(isPrefixMatch), ...matches.filter((city) => !isPrefixMatch(city))].slice(
      0,
      limit,
    );
  },
);
