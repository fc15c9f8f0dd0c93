import type { FeedPlayer, Position } from '../records';
import type { Point } from './geometry';
import { Random } from './Random';

export interface FormationSlot extends Point {
  shirtNumber: number;
  position: Position;
}

/** A 4-3-3, with each player's place when the ball is on the halfway line. */
export const FORMATION: FormationSlot[] = [
  { shirtNumber: 1, position: 'GK', x: 9, y: 50 },
  { shirtNumber: 2, position: 'DF', x: 44, y: 89 },
  { shirtNumber: 3, position: 'DF', x: 44, y: 11 },
  { shirtNumber: 4, position: 'DF', x: 30, y: 70 },
  { shirtNumber: 5, position: 'DF', x: 30, y: 30 },
  { shirtNumber: 6, position: 'MF', x: 44, y: 50 },
  { shirtNumber: 7, position: 'FW', x: 68, y: 86 },
  { shirtNumber: 8, position: 'MF', x: 53, y: 70 },
  { shirtNumber: 9, position: 'FW', x: 73, y: 50 },
  { shirtNumber: 10, position: 'MF', x: 58, y: 32 },
  { shirtNumber: 11, position: 'FW', x: 68, y: 14 },
];

const BENCH: Pick<FormationSlot, 'shirtNumber' | 'position'>[] = [
  { shirtNumber: 13, position: 'GK' },
  { shirtNumber: 14, position: 'MF' },
  { shirtNumber: 15, position: 'DF' },
  { shirtNumber: 17, position: 'FW' },
  { shirtNumber: 18, position: 'MF' },
  { shirtNumber: 21, position: 'FW' },
  { shirtNumber: 23, position: 'DF' },
];

const INITIALS = [...'ABCDEFGHIJKLMNOPRSTVYÁÉ'];

const SURNAMES = `Abernethy Adeyinka Aldridge Almeirão Amankwa Arriaga Åkerlund Bakhuizen Baldassi Barrowby
  Beltrán Bielawski Birkett Bjørnstad Boakari Brandão Brennock Çelikkan Cardew Castañar Černík Chukwuma Coulibé
  Cresswick Dagnall Dembara Deschênes Diakhou Draganić Dunmore Echeverri Ekwueme Elmståhl Fairhurst Falcone
  Ferreirinha Fofanah Gallardón Garrick Gonçalo Grünwald Haddaoui Halloran Hartwell Hayakawa Holmqvist Ibarrola
  Idowu Iversholt Jankovec Jelínek Kalogeras Kamaté Kerrigan Kovařík Kuroda Lachance Larrañaga Lindgård Lockhart
  Lukšić Maddern Marchetto Mbengue McAlinden Montaño Moravec Mühlbach Nakagami Ndoumbé Nørgren Nuñes O'Rourke
  Obafemi Okonedo Olivares Öztekin Paluszek Pemberton Peñarol Petrescu Quaresmo Quigley Radošević Ravenhill
  Rinaldini Rouvière Sakamura Salcedo Sandoval Şahiner Sheridan Sissako Søndervig Stroud Szalay Tavarez
  Thackeray Tounkara Trevelyan Ugarteche Underhill Valdés Vandersteen Varga Vasić Wainwright Whitlock Wójcicki
  Yamashiro Yıldıray Zabaleta Zieliński Ashby-Clarke`.split(/\s+/);

/** Surnames of the teams whose names test the layout. */
const SURNAMES_BY_TEAM_ID: Record<string, string[]> = {
  oberwaldhausen: ['Schwarzen', 'Hohenlinden', 'Mönchenwald', 'Niederstein', 'Falkenhagen'].flatMap(
    (prefix) =>
      ['berger-Lüdenscheid', 'brück-Wittgenau', 'hausen-Oberländer', 'thaler'].map(
        (suffix) => prefix + suffix,
      ),
  ),
  aoba: '佐藤 鈴木 高橋 田中 伊藤 渡辺 山本 中村 小林 加藤 吉田 山田 佐々木 山口 松本 井上 木村 清水'.split(
    ' ',
  ),
  zorya: ['Ковал', 'Петр', 'Бондар', 'Мороз', 'Тарас', 'Гаврил'].flatMap((prefix) =>
    ['енко', 'юк', 'ишин'].map((suffix) => prefix + suffix),
  ),
};

export function getPlayerId(teamId: string, shirtNumber: number): string {
  return `${teamId}-${shirtNumber}`;
}

/** Returns shirts 1 to 11 and the bench. The same `nameSeed` always gives the same names. */
export function generateSquad(teamId: string, nameSeed: string = teamId): FeedPlayer[] {
  const random = new Random(nameSeed);
  const unusedSurnames = new Set(SURNAMES_BY_TEAM_ID[nameSeed] ?? SURNAMES);
  return [...FORMATION, ...BENCH].map(({ shirtNumber, position }, index) => {
    const surname = random.drawItem([...unusedSurnames]);
    unusedSurnames.delete(surname);
    const isLatin = /\p{Script=Latin}/u.test(surname);
    return {
      id: getPlayerId(teamId, shirtNumber),
      name: isLatin ? `${random.drawItem(INITIALS)}. ${surname}` : surname,
      teamId,
      shirtNumber,
      position,
      isStarter: index < FORMATION.length,
    };
  });
}
