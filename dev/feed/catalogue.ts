import type { FeedCompetition, FeedTeam } from './records';

export interface CatalogueTeam extends FeedTeam {
  venue: string;
}

export interface CatalogueCompetition {
  competition: FeedCompetition;
  teams: CatalogueTeam[];
}

type TeamRow = [id: string, name: string, shortName: string, colourHex: string, venue: string];

/** Builds a competition in the current season, which starts on 1 July. */
export function buildCompetition(
  id: string,
  name: string,
  country: string,
  coverageLevel: FeedCompetition['coverageLevel'] = 'full',
): FeedCompetition {
  const today = new Date();
  const startYear = today.getFullYear() - (today.getMonth() < 6 ? 1 : 0);
  const seasonLabel = `${startYear}/${String(startYear + 1).slice(2)}`;
  return { id, name, country, seasonId: `${id}-${startYear}`, seasonLabel, coverageLevel };
}

function buildTeams(rows: TeamRow[]): CatalogueTeam[] {
  return rows.map(([id, name, shortName, colourHex, venue]) => ({ id, name, shortName, colourHex, venue }));
}

export const ALBION_LEAGUE: CatalogueCompetition = {
  competition: buildCompetition('albion-league', 'Albion League', 'England'),
  teams: buildTeams([
    ['northbridge', 'Northbridge City', 'Northbridge', '#5FA8DC', 'Canal Road'],
    ['calder', 'Calder United', 'Calder Utd', '#D6202B', 'Weavers Park'],
    ['ashmouth', 'Ashmouth Rovers', 'Ashmouth', '#C4122F', 'The Quayside'],
    ['blackmoor', 'Blackmoor Athletic', 'Blackmoor', '#111111', 'Colliery Lane'],
    ['whitcombe', 'Whitcombe Town', 'Whitcombe', '#FFFFFF', 'Priory Meadow'],
    ['eastwold', 'Eastwold Wanderers', 'Eastwold', '#F5B817', 'Windmill Ground'],
    ['kingsferry', 'Kingsferry Albion', 'Kingsferry', '#123A8C', 'Ferry Bank'],
    ['thornley', 'Thornley Forest', 'Thornley', '#0B7A43', 'Oakfield'],
  ]),
};

export const COSTA_LEAGUE: CatalogueCompetition = {
  competition: buildCompetition('liga-costera', 'Liga Costera', 'Spain'),
  teams: buildTeams([
    ['valdemar', 'Real Valdemar', 'Valdemar', '#6B2FA0', 'Estadio del Faro'],
    ['penalba', 'Atlético Peñalba', 'Peñalba', '#E2451F', 'La Cantera'],
    ['sierra-azul', 'Deportivo Sierra Azul', 'Sierra Azul', '#1565C0', 'El Mirador'],
    ['puerto-leon', 'Racing Puerto León', 'Puerto León', '#1B9E77', 'Campo de la Ribera'],
    ['almazara', 'Unión Almazara', 'Almazara', '#F2D024', 'Los Olivos'],
    ['rocamar', 'Sporting Rocamar', 'Rocamar', '#8A1538', 'Nuevo Arenal'],
  ]),
};

export const FJORD_LEAGUE: CatalogueCompetition = {
  competition: buildCompetition('fjordserien', 'Fjordserien', 'Norway', 'basic'),
  teams: buildTeams([
    ['solvik', 'Sølvik BK', 'Sølvik', '#9AA5B1', 'Sølvik Stadion'],
    ['bjornhavn', 'Bjørnhavn IL', 'Bjørnhavn', '#0D47A1', 'Havneparken'],
    ['alvdal', 'FK Ålvdal', 'Ålvdal', '#2E7D32', 'Furumoen'],
    ['nordtind', 'Nordtind FK', 'Nordtind', '#F57C00', 'Tind Arena'],
    ['vesteroy', 'Vesterøy SK', 'Vesterøy', '#B71C1C', 'Øybanen'],
    ['isfoss', 'Isfoss IF', 'Isfoss', '#26A9C9', 'Fossekallen'],
  ]),
};

export const MERIDIAN_CUP: CatalogueCompetition = {
  competition: buildCompetition('meridian-cup', 'Meridian Cup', 'International'),
  teams: buildTeams([
    ['valoria', 'Valoria', 'Valoria', '#1F3F95', 'National Stadium'],
    ['marisca', 'Marisca', 'Marisca', '#E03A3E', 'Harbour Arena'],
    ['korvenia', 'Korvenia', 'Korvenia', '#F47B20', 'Republic Stadium'],
    ['san-telmo', 'San Telmo Islands', 'San Telmo', '#35B6C9', 'Lagoon Park'],
    ['north-ostland', 'North Ostland', 'N. Ostland', '#F4F4F4', 'Unity Stadium'],
    ['zambara', 'Zambara', 'Zambara', '#149447', 'Independence Arena'],
    ['tirrenia', 'Tirrenia', 'Tirrenia', '#7A1F3D', 'Stadio del Sole'],
    ['aurelia', 'Aurelia', 'Aurelia', '#F7CE17', 'Crown Park'],
  ]),
};

/** Its teams have the names and colours that are hardest to lay out. */
const INVITATIONAL: CatalogueCompetition = {
  competition: buildCompetition('invitational', 'Intercontinental Champions Invitational', 'International'),
  teams: buildTeams([
    [
      'oberwaldhausen',
      'Sportgemeinschaft Oberwaldhausen-Niederkirchen 1897',
      'Oberwaldhausen-Niederkirchen',
      '#00695C',
      'Städtisches Waldstadion an der Niederkirchener Landstraße',
    ],
    ['aoba', '青葉ユナイテッド', '青葉', '#3949AB', '青葉総合競技場'],
    ['zorya', 'Зоря Приморськ', 'Зоря', '#FDD835', 'Стадіон Приморський'],
    ['al-waha', 'نادي الواحة', 'الواحة', '#AD1457', 'ملعب الواحة'],
  ]),
};

const CATALOGUE = [ALBION_LEAGUE, COSTA_LEAGUE, MERIDIAN_CUP, FJORD_LEAGUE, INVITATIONAL];

export function getTeam(teamId: string): CatalogueTeam {
  const team = CATALOGUE.flatMap(({ teams }) => teams).find(({ id }) => id === teamId);
  if (!team) throw new Error(`The catalogue has no team with id "${teamId}".`);
  return team;
}

export function getTeamCompetition(teamId: string): FeedCompetition {
  const entry = CATALOGUE.find(({ teams }) => teams.some(({ id }) => id === teamId));
  if (!entry) throw new Error(`The catalogue has no team with id "${teamId}".`);
  return entry.competition;
}
